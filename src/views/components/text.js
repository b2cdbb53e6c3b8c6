import { Text as NativeText } from 'react-native'

import { useTheme } from '#styles/theme.js'
import { MAX_FONT_SCALE, TEXT_STYLES } from '#styles/typography.js'

// variant is a key of TEXT_STYLES; color is a palette role.
export function Text ({ variant = 'body', color = 'text', style, ...textProps }) {
  const { colors } = useTheme()

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  )
}
