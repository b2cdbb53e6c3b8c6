// Compares two of a horse's videos. With exactly two there is nothing to choose; with more, the picker comes first,
// with the query's mediaId ticked.

import Video from 'lucide-react-native/icons/video'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useParams, useSearchParams } from 'react-router-native'

import { listHorseVideos } from '#core/media/horse-videos.js'
import { selectAreVisitDetailsLoaded, selectHorseById, selectHorseVisits } from '#core/records/selectors.js'
import { PAGE_PADDING } from '#styles/spacing.js'
import { EmptyState } from '#views/components/empty-state.js'
import { SkeletonRows } from '#views/components/skeleton-rows.js'
import { useHorseMedia, useIsHorseLoaded } from '#views/components/visits/use-horse-history.js'
import { useGoBack } from '#views/hooks/use-go-back.js'
import { MediaLayout } from '#views/layouts/media-layout.js'
import { MissingRecordPage } from '#views/pages/missing-record/missing-record-page.js'

import { VideoComparison } from './video-comparison.js'
import { VideoPicker } from './video-picker.js'

export function ComparePage () {
  const goBack = useGoBack()
  const { horseId } = useParams()
  const [searchParams] = useSearchParams()
  const horse = useSelector((state) => selectHorseById(state, horseId))
  const visits = useSelector((state) => selectHorseVisits(state, horseId))
  const mediaList = useHorseMedia(horseId)
  const isMediaLoaded = useSelector((state) => (
    visits.every((visit) => !visit.hasMedia || selectAreVisitDetailsLoaded(state, visit.id))
  ))
  const isLoaded = useIsHorseLoaded(horseId) && isMediaLoaded
  const videos = useMemo(() => listHorseVideos(visits, mediaList), [mediaList, visits])
  const [selectedIds, setSelectedIds] = useState(searchParams.getAll('mediaId'))
  const [isChoosing, setIsChoosing] = useState(true)
  if (!horse) return <MissingRecordPage recordName='horse' />

  if (!isLoaded || videos.length < 2) {
    return (
      <MediaLayout title='Compare' subtitle={horse.name} backIcon='back'>
        {!isLoaded && <View style={styles.skeleton}><SkeletonRows rowCount={4} /></View>}
        {isLoaded && (
          <EmptyState
            icon={Video}
            title={videos.length === 0 ? 'No videos yet' : 'One more video needed'}
            message='Film the walk or trot at two visits, then play them together here to see what changed.'
            actionLabel='Go back'
            onAction={goBack}
          />
        )}
      </MediaLayout>
    )
  }

  const hasChoice = videos.length > 2
  const pair = hasChoice ? videos.filter(({ media }) => selectedIds.includes(media.id)) : videos
  const pairIds = pair.map(({ media }) => media.id)

  if (hasChoice && (isChoosing || pair.length < 2)) {
    return (
      <VideoPicker
        horse={horse}
        videos={videos}
        selectedIds={selectedIds.filter((id) => pairIds.includes(id))}
        onChange={setSelectedIds}
        onConfirm={() => setIsChoosing(false)}
      />
    )
  }
  return (
    <VideoComparison
      key={pairIds.join()}
      horse={horse}
      videos={pair.toReversed()}
      onChoose={hasChoice ? () => setIsChoosing(true) : null}
    />
  )
}

const styles = StyleSheet.create({
  skeleton: { padding: PAGE_PADDING }
})
