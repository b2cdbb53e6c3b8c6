import { Pressable } from 'react-native'

import { createThemedStyles } from '#styles/theme.js'

// The base of every control. A filled control (isFilled) dims when pressed; any other gains a background.
export function Touchable ({ role = 'button', isFilled = false, isDisabled = false, style, ...pressableProps }) {
  const styles = useStyles()
  const pressedStyle = isFilled ? styles.dimmed : styles.highlighted

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [isDisabled && styles.disabled, style, pressed && pressedStyle]}
      {...pressableProps}
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  highlighted: { backgroundColor: colors.surfaceMuted },
  dimmed: { opacity: 0.75 },
  disabled: { opacity: 0.45 }
}))
