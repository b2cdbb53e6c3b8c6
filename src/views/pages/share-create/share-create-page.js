import Link from 'lucide-react-native/icons/link'
import { useState } from 'react'
import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { selectUserId } from '#core/auth/selectors.js'
import { selectHorseById } from '#core/records/selectors.js'
import { listShareableVisits } from '#core/shares/share-selection.js'
import { selectHorseTimeline } from '#core/visits/selectors.js'
import { EmptyState } from '#views/components/empty-state.js'
import { useSendLink } from '#views/components/shares/use-send-link.js'
import { SkeletonRows } from '#views/components/skeleton-rows.js'
import { useIsHorseLoaded } from '#views/components/visits/use-horse-history.js'
import { useGoBack } from '#views/hooks/use-go-back.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { MissingRecordPage } from '#views/pages/missing-record/missing-record-page.js'

import { LinkReady } from './link-ready.js'
import { ShareForm } from './share-form.js'

export function ShareCreatePage () {
  const { horseId } = useParams()
  const goBack = useGoBack()
  const sendLink = useSendLink()
  const userId = useSelector(selectUserId)
  const horse = useSelector((state) => selectHorseById(state, horseId))
  const horseVisits = useSelector((state) => selectHorseTimeline(state, horseId))
  const isLoaded = useIsHorseLoaded(horseId)
  const [share, setShare] = useState(null)

  function showShare (createdShare) {
    setShare(createdShare)
    sendLink(createdShare)
  }

  if (!horse) return <MissingRecordPage recordName='horse' />
  const layoutProps = { title: 'Share', subtitle: horse.name, backIcon: 'close' }
  if (share) return <LinkReady share={share} layoutProps={layoutProps} />
  if (!isLoaded) return <PageLayout {...layoutProps}><SkeletonRows rowCount={3} /></PageLayout>

  const visits = listShareableVisits(horseVisits, horse, userId)
  if (visits.length > 0) {
    return <ShareForm horse={horse} visits={visits} layoutProps={layoutProps} onCreated={showShare} />
  }

  const message = horse.ownerId === userId
    ? `Record a visit to ${horse.name} first. Then you can send it as a link.`
    : 'On a teammate’s horse you can share your own visits, and you haven’t recorded one yet.'
  return (
    <PageLayout {...layoutProps}>
      <EmptyState icon={Link} title='Nothing to share yet' message={message} actionLabel='Go back' onAction={goBack} />
    </PageLayout>
  )
}
