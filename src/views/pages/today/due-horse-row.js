import { memo } from 'react'

import { describeDueDate } from '#core/visits/due-list.js'
import { ListRow } from '#views/components/list-row.js'
import { useStartVisit } from '#views/components/visits/use-start-visit.js'

export const DueHorseRow = memo(function DueHorseRow ({ entry: { horse, clientName, dueDate }, today, hasDivider }) {
  const openVisit = useStartVisit()

  return (
    <ListRow
      title={horse.name}
      subtitle={clientName}
      detail={describeDueDate(dueDate, today)}
      detailColor={dueDate < today ? 'warning' : 'textSecondary'}
      hasDivider={hasDivider}
      accessibilityHint='Starts a visit'
      onPress={() => openVisit(horse)}
    />
  )
})
