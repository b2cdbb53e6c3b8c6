import { View } from 'react-native'

import { useTheme } from '#styles/theme.js'

// A block that holds the space of content that is still loading.
export function Skeleton ({ width, height = 16, style }) {
  const { colors } = useTheme()
  return <View aria-hidden style={[{ width, height, backgroundColor: colors.surfaceMuted }, style]} />
}
