// Swipes through a visit's media, newest first as in its strip, starting at the route's mediaId.

import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate, useParams } from 'react-router-native'

import { isStillImage } from '#core/media/kinds.js'
import { deleteMedia, restoreMedia } from '#core/media/commands.js'
import { selectAreVisitDetailsLoaded } from '#core/records/selectors.js'
import { describeHoofView, describeMedia, MEDIA_KIND_LABELS } from '#shared/media-text.js'
import { SPACING } from '#styles/spacing.js'
import { IconButton } from '#views/components/icon-button.js'
import { MediaPicture } from '#views/components/media/media-image.js'
import { MediaSkeletonPage } from '#views/components/media/media-skeleton-page.js'
import { VisitRoute } from '#views/components/visits/visit-route.js'
import { useVisitMedia } from '#views/components/media/use-visit-media.js'
import { Text } from '#views/components/text.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useToast } from '#views/hooks/use-toast.js'
import { MediaLayout } from '#views/layouts/media-layout.js'
import { MissingRecordPage } from '#views/pages/missing-record/missing-record-page.js'

import { MediaActions } from './media-actions.js'
import { MediaDetails } from './media-details.js'
import { MediaPager } from './media-pager.js'
import { Player } from './player.js'
import { ZoomablePhoto } from './zoomable-photo.js'

export function MediaViewerPage () {
  return <VisitRoute Page={MediaViewer} />
}

function MediaViewer ({ visit, horse }) {
  const navigate = useNavigate()
  const runCommand = useCommand()
  const showToast = useToast()
  const mediaList = useVisitMedia(visit.id)
  const isLoaded = useSelector((state) => selectAreVisitDetailsLoaded(state, visit.id))
  const [currentId, setCurrentId] = useState(useParams().mediaId)
  const [isZoomed, setIsZoomed] = useState(false)

  const index = mediaList.findIndex((media) => media.id === currentId)
  const current = mediaList[index]
  if (!current && !isLoaded) return <MediaSkeletonPage title={horse.name} />
  if (!current) return <MissingRecordPage recordName='photo or recording' />

  function showIndex (nextIndex) {
    setIsZoomed(false)
    setCurrentId(mediaList[nextIndex].id)
  }

  // Moves on first, so that the page never points at a deleted item.
  async function deleteCurrent () {
    if (mediaList.length === 1) navigate(-1)
    else showIndex(index + 1 < mediaList.length ? index + 1 : index - 1)

    const { isDone } = await runCommand(deleteMedia(current))
    if (!isDone) return
    const message = `${MEDIA_KIND_LABELS[current.kind]} deleted`
    showToast({ message, actionLabel: 'Undo', onAction: () => runCommand(restoreMedia(current)) })
  }

  function renderPage (media, isCurrent) {
    if (isStillImage(media)) {
      return <ZoomablePhoto media={media} isCurrent={isCurrent} isZoomed={isZoomed} onZoomChange={setIsZoomed} />
    }
    if (isCurrent) return <Player media={media} />
    return media.kind === 'video' && <MediaPicture media={media} />
  }

  const stepper = mediaList.length > 1 && (
    <View style={styles.stepper}>
      <IconButton icon={ChevronLeft} label='Previous' isDisabled={index === 0} onPress={() => showIndex(index - 1)} />
      <Text variant='caption' color='textSecondary' style={styles.count}>{index + 1}/{mediaList.length}</Text>
      <IconButton
        icon={ChevronRight}
        label='Next'
        isDisabled={index === mediaList.length - 1}
        onPress={() => showIndex(index + 1)}
      />
    </View>
  )

  const footer = (
    <>
      <MediaDetails visit={visit} media={current} />
      <MediaActions visit={visit} horse={horse} media={current} onDelete={deleteCurrent} />
    </>
  )
  const subtitle = current.hoofPosition ? describeHoofView(current) : describeMedia(current)

  return (
    <MediaLayout title={horse.name} subtitle={subtitle} headerRight={stepper} footer={footer}>
      <MediaPager
        mediaList={mediaList}
        index={index}
        isLocked={isZoomed}
        onIndexChange={showIndex}
        renderPage={renderPage}
      />
    </MediaLayout>
  )
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.lg },
  count: { marginHorizontal: -SPACING.sm, pointerEvents: 'none' }
})
