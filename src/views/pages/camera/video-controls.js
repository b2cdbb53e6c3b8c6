import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import { View } from 'react-native'

import { clamp } from '#core/media/geometry.js'
import { formatDuration } from '#shared/format-duration.js'
import { MAX_VIDEO_DURATION_MS, SECOND_MS } from '#shared/limits.js'
import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { IconButton } from '#views/components/icon-button.js'
import { Segmented } from '#views/components/segmented.js'
import { Text } from '#views/components/text.js'
import { useNow } from '#views/hooks/use-now.js'

const COUNTDOWN_INTERVAL_MS = SECOND_MS / 4

// labels maps each mode to its name.
export function VideoModePicker ({ labels, mode, ...segmentedProps }) {
  const options = Object.entries(labels).map(([value, label]) => ({ value, label }))
  return <Segmented label='Recording speed' options={options} value={mode} {...segmentedProps} />
}

export function SoundButton ({ hasAudio, ...buttonProps }) {
  return <IconButton icon={hasAudio ? Mic : MicOff} label='Record sound' isSelected={hasAudio} {...buttonProps} />
}

// startedAt is null between recordings.
export function Countdown ({ startedAt }) {
  const styles = useStyles()

  return (
    <View style={styles.countdown}>
      {startedAt === null
        ? <Text variant='mono'>Up to {formatDuration(MAX_VIDEO_DURATION_MS)}</Text>
        : <RemainingTime startedAt={startedAt} />}
    </View>
  )
}

function RemainingTime ({ startedAt }) {
  const styles = useStyles()
  const elapsedMs = useNow(COUNTDOWN_INTERVAL_MS) - startedAt
  const remainingMs = clamp(MAX_VIDEO_DURATION_MS - elapsedMs, 0, MAX_VIDEO_DURATION_MS)

  return (
    <>
      <View style={styles.liveDot} />
      <Text role='timer' variant='header'>{formatDuration(remainingMs)} left</Text>
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  countdown: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    backgroundColor: colors.background,
    pointerEvents: 'none'
  },
  liveDot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.accent }
}))
