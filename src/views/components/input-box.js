import { useState } from 'react'
import { TextInput, View } from 'react-native'

import { FIELD_HEIGHT, SPACING } from '#styles/spacing.js'
import { createThemedStyles, useTheme } from '#styles/theme.js'
import { FONTS, MAX_FONT_SCALE } from '#styles/typography.js'

// A bordered TextInput with optional nodes on either side. The border marks focus and errors.
export function InputBox ({ leading, trailing, hasError = false, onFocus, onBlur, style, inputStyle, ...inputProps }) {
  const styles = useStyles()
  const { colors, isDark } = useTheme()
  const [isFocused, setIsFocused] = useState(false)

  function handleFocus (event) {
    setIsFocused(true)
    onFocus?.(event)
  }

  function handleBlur (event) {
    setIsFocused(false)
    onBlur?.(event)
  }

  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {leading}
      <TextInput
        aria-invalid={hasError}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
        {...inputProps}
      />
      {trailing}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  focused: { borderColor: colors.text, outlineWidth: 1, outlineStyle: 'solid', outlineColor: colors.text },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.sans,
    fontSize: 17,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0
  },
  multiline: { minHeight: 90, fontSize: 16, lineHeight: 22, textAlignVertical: 'top' }
}))
