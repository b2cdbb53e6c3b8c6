// An earlier visit's photo of the chosen hoof and view, laid over the live picture so that shots line up.

import Layers from 'lucide-react-native/icons/layers'
import { useMemo, useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { listHoofPhotos } from '#core/hooves/hoof-history.js'
import { selectHorseTimeline } from '#core/visits/selectors.js'
import { formatCalendarDate } from '#shared/local-time.js'
import { SPACING } from '#styles/spacing.js'
import { IconButton } from '#views/components/icon-button.js'
import { PictureLabel } from '#views/components/media/picture-label.js'
import { useMediaFile } from '#views/components/media/use-media-file.js'
import { useHorseMedia } from '#views/components/visits/use-horse-history.js'
import { useToast } from '#views/hooks/use-toast.js'

// photo is an item of listHoofPhotos, or undefined.
export function usePhotoOverlay (visit, { hoofPosition, hoofView }) {
  const showToast = useToast()
  const visits = useSelector((state) => selectHorseTimeline(state, visit.horseId))
  const mediaList = useHorseMedia(visit.horseId)
  const [isEnabled, setIsEnabled] = useState(true)
  const isLabelled = hoofPosition !== null && hoofView !== null

  const photo = useMemo(() => {
    if (!isLabelled) return undefined
    return listHoofPhotos(visits, mediaList, hoofPosition)
      .find((item) => item.media.hoofView === hoofView && item.visit.startedAt < visit.startedAt)
  }, [hoofPosition, hoofView, isLabelled, mediaList, visit.startedAt, visits])

  function toggle () {
    if (photo) setIsEnabled(!isEnabled)
    else if (isLabelled) showToast({ message: 'There’s no earlier photo of this hoof and view.' })
    else showToast({ message: 'Choose a hoof and a view to line up with the last photo.' })
  }

  return { photo: isEnabled ? photo : undefined, toggle }
}

export function OverlayButton ({ overlay: { photo, toggle } }) {
  return <IconButton icon={Layers} size={28} label='Overlay last photo' isSelected={Boolean(photo)} onPress={toggle} />
}

// The thumbnail is sharp enough at this opacity, and is on the phone even when the original is not.
export function PhotoOverlay ({ overlay: { photo } }) {
  const { uri } = useMediaFile(photo?.media, 'thumbnail')
  if (!uri) return null

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Image aria-hidden source={{ uri }} resizeMode='cover' style={styles.image} />
      <PictureLabel style={styles.label}>Overlay: {formatCalendarDate(photo.date, 'd MMM')}</PictureLabel>
    </View>
  )
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  image: { flex: 1, opacity: 0.35 },
  label: { left: SPACING.md, bottom: SPACING.md }
})
