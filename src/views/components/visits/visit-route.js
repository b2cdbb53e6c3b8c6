import { useSelector } from 'react-redux'
import { useParams } from 'react-router-native'

import { selectHorseById, selectVisit } from '#core/records/selectors.js'
import { SkeletonRows } from '#views/components/skeleton-rows.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { MissingRecordPage } from '#views/pages/missing-record/missing-record-page.js'

import { useIsHorseLoaded } from './use-horse-history.js'

// Renders Page with the route's visit and horse, or the loading or missing state. isSameVisit(previous, next) can
// skip the changes that Page does not show.
export function VisitRoute ({ Page, isSameVisit }) {
  const { horseId, visitId } = useParams()
  const isLoaded = useIsHorseLoaded(horseId)
  const horse = useSelector((state) => selectHorseById(state, horseId))
  const visit = useSelector((state) => selectVisit(state, horseId, visitId), isSameVisit)

  if (visit) return <Page key={visit.id} visit={visit} horse={horse} />
  if (!horse || isLoaded) return <MissingRecordPage recordName='visit' />
  return <PageLayout title={horse.name}><SkeletonRows /></PageLayout>
}
