import { useRef, useState } from 'react'
import { ActivityIndicator } from 'react-native'

import { MAIN_ACTION_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '#styles/spacing.js'
import { createThemedStyles, useTheme } from '#styles/theme.js'
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '#styles/typography.js'

import { Icon } from './icon.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

const VARIANTS = {
  primary: { color: 'onAccent', isFilled: true },
  danger: { color: 'onAccent', isFilled: true },
  secondary: { color: 'text', isFilled: false },
  dangerOutline: { color: 'error', isFilled: false },
  link: { color: 'text', isFilled: false }
}

// While a promise returned by onPress is pending, the button shows a spinner and ignores presses.
export function Button ({ label, onPress, icon, variant = 'primary', size, isBusy = false, style, ...touchableProps }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const [isPending, setIsPending] = useState(false)
  // A second tap can arrive before isPending has rendered.
  const isPendingRef = useRef(false)

  const { isFilled } = VARIANTS[variant]
  // A faded accent is unreadable in sunlight, so a disabled filled button changes colour instead.
  const isMuted = isFilled && touchableProps.isDisabled
  const color = isMuted ? 'textMuted' : VARIANTS[variant].color
  const isLarge = size ? size === 'large' : isFilled
  const hasSpinner = isBusy || isPending

  async function handlePress () {
    if (isBusy || isPendingRef.current) return
    const result = onPress()
    if (!result?.then) return

    isPendingRef.current = true
    setIsPending(true)
    try {
      await result
    } finally {
      isPendingRef.current = false
      setIsPending(false)
    }
  }

  return (
    <Touchable
      aria-busy={hasSpinner}
      isFilled={isFilled}
      onPress={handlePress}
      style={[styles.button, isLarge && styles.large, styles[variant], isMuted && styles.muted, style]}
      {...touchableProps}
    >
      {hasSpinner && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!hasSpinner && icon && <Icon icon={icon} size={isLarge ? 22 : 20} color={color} />}
      <Text
        variant={variant === 'link' ? 'mono' : 'button'}
        color={color}
        maxFontSizeMultiplier={isLarge ? MAX_FONT_SCALE : MAX_COMPACT_FONT_SCALE}
        style={[styles.label, !isLarge && styles.mediumLabel, variant === 'link' && styles.linkLabel]}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs
  },
  large: { minHeight: MAIN_ACTION_HEIGHT },
  primary: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.error },
  muted: { backgroundColor: colors.surfaceMuted, opacity: 1 },
  secondary: { borderWidth: 1, borderColor: colors.border },
  dangerOutline: { borderWidth: 1, borderColor: colors.error },
  link: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
  mediumLabel: { fontSize: 14 },
  linkLabel: { textDecorationLine: 'underline' }
}))
