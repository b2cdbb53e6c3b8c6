// One box per digit, drawn under a single transparent TextInput, so that paste and one-time-code autofill work.

import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { MAX_COMPACT_FONT_SCALE } from '#styles/typography.js'

import { Field } from './field.js'
import { Text } from './text.js'

// Keeps the last `length` digits, so that typing or pasting after a wrong code replaces it.
export function CodeField ({ length, value, onChangeText, error, ...inputProps }) {
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : -1

  return (
    <Field label='Code' error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length }, (_, index) => (
            <View key={index} style={[styles.box, index === activeIndex && styles.active, error && styles.invalid]}>
              <Text variant='title' maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label='Code'
          aria-invalid={Boolean(error)}
          value={value}
          inputMode='numeric'
          autoComplete='one-time-code'
          caretHidden
          onChangeText={(text) => onChangeText(text.replace(/\D/g, '').slice(-length))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
    </Field>
  )
}

const useStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  active: { borderWidth: 2, borderColor: colors.text },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' }
}))
