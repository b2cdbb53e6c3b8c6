import { ActivityIndicator, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectSavingCaptures } from '#core/media/selectors.js'
import { describeMediaCounts } from '#shared/media-text.js'
import { MIN_TOUCH_SIZE, SPACING } from '#styles/spacing.js'
import { createThemedStyles, useTheme } from '#styles/theme.js'
import { MediaThumbnail } from '#views/components/media/media-thumbnail.js'
import { useVisitMedia } from '#views/components/media/use-visit-media.js'
import { Touchable } from '#views/components/touchable.js'
import { buildVisitPath } from '#views/components/visits/visit-paths.js'
import { PATHS } from '#views/paths.js'

const SHUTTER_SIZE = 76
const SHUTTER_FILL_SIZE = 62

function getShutterLabel ({ isPhoto, isRecording }) {
  if (isPhoto) return 'Take photo'
  return isRecording ? 'Stop recording' : 'Start recording'
}

// The latest capture, the shutter, and children on its right.
export function ShutterRow ({ visit, isPhoto, isRecording, isDisabled, onShutterPress, children }) {
  const styles = useStyles()

  return (
    <View style={styles.row}>
      <View style={styles.side}><LatestCapture visit={visit} isDisabled={isRecording} /></View>
      <Touchable
        isFilled
        aria-label={getShutterLabel({ isPhoto, isRecording })}
        isDisabled={isDisabled}
        hitSlop={SPACING.sm}
        onPress={onShutterPress}
        style={styles.shutter}
      >
        <View style={isRecording ? styles.stopMark : styles.shutterFill} />
      </Touchable>
      <View style={styles.side}>{children}</View>
    </View>
  )
}

function LatestCapture ({ visit, isDisabled }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const navigate = useNavigate()
  const captures = useVisitMedia(visit.id).filter((media) => media.kind !== 'audio')
  const isSaving = useSelector((state) => selectSavingCaptures(state, visit.id).length > 0)
  const spinner = isSaving && <ActivityIndicator aria-label='Saving' color={colors.text} style={styles.spinner} />
  if (captures.length === 0) return spinner

  const path = buildVisitPath(visit, PATHS.media, { mediaId: captures[0].id })
  return (
    <Touchable
      isFilled
      aria-label={`View ${describeMediaCounts(captures)}`}
      isDisabled={isDisabled}
      onPress={() => navigate(path)}
    >
      <MediaThumbnail media={captures[0]} size={MIN_TOUCH_SIZE} />
      {spinner}
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs
  },
  side: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  spinner: { position: 'absolute', inset: 0 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.text
  },
  shutterFill: {
    width: SHUTTER_FILL_SIZE,
    height: SHUTTER_FILL_SIZE,
    borderRadius: SHUTTER_FILL_SIZE / 2,
    backgroundColor: colors.accent
  },
  stopMark: { width: 30, height: 30, backgroundColor: colors.accent }
}))
