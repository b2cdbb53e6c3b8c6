import { View } from 'react-native'

import { createThemedStyles } from '#styles/theme.js'

const MIN_BAR_PERCENT = 4
const MIN_OPACITY = 0.3

// levels run from 0 to 1, oldest first. Older bars fade.
export function LevelMeter ({ levels, isLive }) {
  const styles = useStyles()

  return (
    <View accessible role='img' aria-label='Sound level' style={styles.meter}>
      {levels.map((level, index) => {
        const height = `${Math.max(level * 100, MIN_BAR_PERCENT)}%`
        const opacity = MIN_OPACITY + (1 - MIN_OPACITY) * index / levels.length
        return <View key={index} style={[styles.bar, isLive && styles.liveBar, { height, opacity }]} />
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  meter: {
    height: 116,
    flexShrink: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between'
  },
  bar: { width: 4, backgroundColor: colors.textSecondary },
  liveBar: { backgroundColor: colors.accent }
}))
