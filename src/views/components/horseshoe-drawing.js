import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { useTheme } from '#styles/theme.js'
import { useIsShortScreen } from '#views/hooks/use-is-short-screen.js'

const OUTLINE_PATH = 'M28 114C14 100 6 82 6 60 6 26 28 5 60 5s54 21 54 55c0 22-8 40-22 54l-9-10' +
  'c11-11 18-26 18-44 0-27-16-43-41-43S19 33 19 60c0 18 7 33 18 44z'
const NAIL_HOLES_PATH = 'M24 28l-3 5M16 44l-1.5 5.5M12.5 63v6M96 28l3 5M104 44l1.5 5.5M107.5 63v6'

export function HorseshoeDrawing () {
  const { colors } = useTheme()
  const size = useIsShortScreen() ? 56 : 120

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox='0 0 120 120' fill='none'>
        <Path d={OUTLINE_PATH} stroke={colors.border} strokeWidth={1.5} vectorEffect='non-scaling-stroke' />
        <Path d={NAIL_HOLES_PATH} stroke={colors.accent} strokeWidth={3} />
      </Svg>
    </View>
  )
}
