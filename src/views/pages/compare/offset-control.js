import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { StyleSheet, View } from 'react-native'

import { formatOffset } from '#core/media/format.js'
import { getLastFrameTime, stepFrames } from '#core/media/playback.js'
import { PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { IconButton } from '#views/components/icon-button.js'
import { TimeText } from '#views/components/media/playback-controls.js'
import { Slider } from '#views/components/media/slider.js'

// Sets where in its video a clip starts, in whole frames. name is spoken; caption is shown.
export function OffsetControl ({ name, caption, clip, isDisabled, onChange }) {
  const { offsetMs, frameRate } = clip
  const maxTimeMs = Math.ceil(getLastFrameTime(clip))
  const moveFrom = (timeMs, frameCount) => onChange(stepFrames({ timeMs, frameCount, frameRate, maxTimeMs }))

  const renderNudge = (icon, label, frameCount) => (
    <IconButton
      icon={icon}
      size={20}
      label={label}
      isDisabled={isDisabled}
      onPress={() => moveFrom(offsetMs, frameCount)}
    />
  )

  return (
    <View style={styles.row}>
      {caption && <View style={styles.caption}><TimeText>{caption}</TimeText></View>}
      {renderNudge(Minus, `${name}: one frame back`, -1)}
      <Slider
        label={`${name}: offset`}
        value={offsetMs}
        valueText={formatOffset(offsetMs)}
        max={maxTimeMs}
        isDisabled={isDisabled}
        onChange={(timeMs) => moveFrom(timeMs, 0)}
      />
      {renderNudge(Plus, `${name}: one frame on`, 1)}
      <TimeText>{formatOffset(offsetMs)}</TimeText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs, paddingRight: PAGE_PADDING },
  caption: { minWidth: 56, paddingLeft: SPACING.md }
})
