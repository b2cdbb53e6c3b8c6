// The scrubber, transport and speed of a result of usePlayback.

import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import StepBack from 'lucide-react-native/icons/step-back'
import StepForward from 'lucide-react-native/icons/step-forward'
import { View } from 'react-native'

import { formatPreciseTime } from '#core/media/format.js'
import { PLAYBACK_RATES } from '#core/media/playback.js'
import { MIN_TOUCH_SIZE, PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { MAX_COMPACT_FONT_SCALE } from '#styles/typography.js'
import { IconButton } from '#views/components/icon-button.js'
import { Segmented } from '#views/components/segmented.js'
import { Text } from '#views/components/text.js'
import { useIsShortScreen } from '#views/hooks/use-is-short-screen.js'

import { Slider } from './slider.js'

const RATE_OPTIONS = PLAYBACK_RATES.map((rate) => ({ value: rate, label: `${rate}×` }))

export function TimeText ({ children }) {
  return <Text variant='mono' color='textSecondary' maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>{children}</Text>
}

// Audio has no frames and no slow motion. accessory is a further button beside the transport.
export function PlaybackControls ({ playback, isAudio = false, accessory }) {
  const styles = useStyles()
  const isShortScreen = useIsShortScreen()
  const { isReady, isPlaying, positionMs, lengthMs, rate, setRate, seek } = playback
  const positionText = formatPreciseTime(positionMs)

  const renderStepButton = (icon, label, frameCount) => !isAudio && (
    <IconButton
      icon={icon}
      size={30}
      label={label}
      isDisabled={!isReady}
      onPress={() => playback.seekFrames(frameCount)}
    />
  )

  const transport = (
    <View style={[styles.transport, isShortScreen && styles.compactTransport]}>
      {renderStepButton(StepBack, 'Previous frame', -1)}
      <IconButton
        icon={isPlaying ? Pause : Play}
        size={isShortScreen ? 22 : 28}
        label={isPlaying ? 'Pause' : 'Play'}
        isDisabled={!isReady}
        onPress={isPlaying ? playback.pause : playback.play}
        style={[styles.playButton, !isShortScreen && styles.largePlayButton]}
      />
      {renderStepButton(StepForward, 'Next frame', 1)}
      {accessory && !isShortScreen && <View style={styles.accessory}>{accessory}</View>}
    </View>
  )

  return (
    <View style={styles.controls}>
      <View style={styles.scrubber}>
        <TimeText>{positionText}</TimeText>
        <Slider
          label='Position'
          value={positionMs}
          valueText={positionText}
          max={lengthMs}
          isDisabled={!isReady}
          onChange={seek}
        />
        {isShortScreen && accessory ? accessory : <TimeText>{formatPreciseTime(lengthMs)}</TimeText>}
      </View>
      <View style={isShortScreen ? styles.row : styles.column}>
        {transport}
        {!isAudio && (
          <Segmented
            label='Speed'
            options={RATE_OPTIONS}
            value={rate}
            onChange={setRate}
            style={isShortScreen && styles.compactSpeed}
          />
        )}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    paddingHorizontal: PAGE_PADDING,
    paddingBottom: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider
  },
  scrubber: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', justifyContent: 'center' },
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xxl },
  compactTransport: { gap: 0, marginLeft: -SPACING.sm },
  compactSpeed: { flex: 1 },
  playButton: { borderRadius: MIN_TOUCH_SIZE, borderWidth: 2, borderColor: colors.text },
  largePlayButton: { width: 68, height: 68 },
  accessory: { position: 'absolute', right: 0 }
}))
