import { View } from 'react-native'
import { Bar } from 'react-native-progress'

import { useTheme } from '#styles/theme.js'

// progress is a fraction from 0 to 1; without it the bar is indeterminate. label is the accessible name.
export function ProgressBar ({ progress, label, height = 6, style }) {
  const { colors } = useTheme()
  const isIndeterminate = progress === undefined || progress === null

  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={isIndeterminate ? undefined : Math.round(progress * 100)}
      style={style}
    >
      <Bar
        progress={progress ?? 0}
        indeterminate={isIndeterminate}
        animationType='timing'
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={0}
        color={colors.accent}
        unfilledColor={colors.divider}
      />
    </View>
  )
}
