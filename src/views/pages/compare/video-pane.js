import { StyleSheet, View } from 'react-native'

import { getFitScale } from '#core/media/geometry.js'
import { formatCalendarDate } from '#shared/local-time.js'
import { PictureLabel } from '#views/components/media/picture-label.js'
import { PlayerSurface } from '#views/components/media/player-surface.js'
import { useLayoutSize } from '#views/components/media/use-layout-size.js'

const LABEL_HEIGHT = 20

// The video is never cropped, so its corner lies inside the frame's. Where there is room, the label goes under the
// video, clear of the hoof.
function getCornerOffset (media, frame) {
  const scale = getFitScale(media, frame)
  const marginHeight = (frame.height - media.height * scale) / 2
  return {
    left: (frame.width - media.width * scale) / 2,
    bottom: marginHeight >= 2 * LABEL_HEIGHT ? marginHeight - LABEL_HEIGHT : marginHeight
  }
}

// One silent video of a comparison, with its date in the corner.
export function VideoPane ({ video: { media, date }, playerProps }) {
  const [frame, handleLayout] = useLayoutSize()

  return (
    <View onLayout={handleLayout} style={styles.fill}>
      <PlayerSurface media={media} playerProps={{ ...playerProps, isMuted: true }} style={styles.fill}>
        <PictureLabel style={frame && getCornerOffset(media, frame)}>{formatCalendarDate(date)}</PictureLabel>
      </PlayerSurface>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
