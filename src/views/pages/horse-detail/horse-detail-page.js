import Plus from 'lucide-react-native/icons/plus'
import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { selectHorseEntry, selectOwnOpenVisit } from '#core/visits/selectors.js'
import { joinParts } from '#shared/visit-text.js'
import { Button } from '#views/components/button.js'
import { useStartVisit } from '#views/components/visits/use-start-visit.js'
import { useNow } from '#views/hooks/use-now.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { MissingRecordPage } from '#views/pages/missing-record/missing-record-page.js'

import { HorseMenu } from './horse-menu.js'
import { Timeline } from './timeline.js'

export function HorseDetailPage () {
  const { horseId } = useParams()
  const entry = useSelector((state) => selectHorseEntry(state, horseId))
  if (!entry) return <MissingRecordPage recordName='horse' />
  const { horse, clientName, yardName } = entry

  return (
    <PageLayout
      title={horse.name}
      subtitle={joinParts([clientName, yardName])}
      headerRight={<HorseMenu horse={horse} />}
      footer={<VisitButton horse={horse} />}
      isScrollable={false}
    >
      <Timeline horse={horse} />
    </PageLayout>
  )
}

function VisitButton ({ horse }) {
  const now = useNow()
  const openVisit = useStartVisit()
  const hasOpenVisit = useSelector((state) => selectOwnOpenVisit(state, horse.id, now) !== undefined)

  return (
    <Button
      label={hasOpenVisit ? 'Continue visit' : 'New visit'}
      icon={hasOpenVisit ? null : Plus}
      onPress={() => openVisit(horse)}
    />
  )
}
