import { View } from 'react-native'

import { useTheme } from '#styles/theme.js'

// icon is a Lucide component. Icons are decorative: the control around one carries the accessible name.
export function Icon ({ icon: LucideIcon, size = 22, color = 'text', strokeWidth = 1.75, style }) {
  const { colors } = useTheme()

  return (
    <View aria-hidden style={style}>
      <LucideIcon size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  )
}
