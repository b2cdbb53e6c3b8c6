import { StyleSheet, View } from 'react-native'

import { DARK_COLORS } from '#shared/palette.js'
import { SPACING } from '#styles/spacing.js'
import { ThemeProvider } from '#styles/theme.js'
import { MAX_COMPACT_FONT_SCALE } from '#styles/typography.js'
import { Icon } from '#views/components/icon.js'
import { Text } from '#views/components/text.js'

// A caption over a picture, light on dark in either theme. It sits in the bottom left corner unless style moves it.
export function PictureLabel ({ icon, color = 'text', style, children }) {
  return (
    <ThemeProvider isDark>
      <View style={[styles.label, style]}>
        {icon && <Icon icon={icon} size={14} color={color} />}
        {Boolean(children) && (
          <Text variant='captionStrong' color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {children}
          </Text>
        )}
      </View>
    </ThemeProvider>
  )
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 5,
    paddingVertical: 2,
    backgroundColor: DARK_COLORS.surface,
    pointerEvents: 'none'
  }
})
