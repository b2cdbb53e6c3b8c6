import { StyleSheet } from 'react-native'

import { MIN_TOUCH_SIZE } from '#styles/spacing.js'

import { Icon } from './icon.js'
import { Touchable } from './touchable.js'

// Passing isSelected makes the button a toggle.
export function IconButton ({ icon, label, color = 'text', size = 24, isSelected, style, ...touchableProps }) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.button, style]}
      {...touchableProps}
    >
      <Icon icon={icon} size={size} color={isSelected ? 'accent' : color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' }
})
