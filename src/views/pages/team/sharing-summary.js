import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectSharingCounts } from '#core/teams/selectors.js'
import { formatCount } from '#shared/format-count.js'
import { ListRow } from '#views/components/list-row.js'
import { SectionLabel } from '#views/components/section-label.js'
import { PATHS } from '#views/paths.js'

export function SharingSummary () {
  const navigate = useNavigate()
  const { ownCount, sharedCount, receivedCount } = useSelector(selectSharingCounts)
  const hasReceivedHorses = receivedCount > 0

  return (
    <>
      <SectionLabel label='Horses' isAboveRows />
      <ListRow
        title='Your horses'
        subtitle={sharedCount > 0 ? `${sharedCount} of ${ownCount} shared with the team` : 'Choose which to share'}
        hasChevron
        onPress={() => navigate(PATHS.teamHorses)}
      />
      <ListRow
        title='Shared with you'
        subtitle={hasReceivedHorses ? `${formatCount(receivedCount, 'horse')}, listed in Clients` : 'None yet'}
        hasChevron={hasReceivedHorses}
        hasDivider={false}
        onPress={hasReceivedHorses ? () => navigate(PATHS.clients) : undefined}
      />
    </>
  )
}
