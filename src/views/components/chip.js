import Check from 'lucide-react-native/icons/check'
import { View } from 'react-native'

import { MIN_TOUCH_SIZE, SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'

import { Icon } from './icon.js'
import { SelectionFill } from './selection-fill.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

// Passing isSelected makes the chip a checkbox. The touch target extends SPACING.xs above and below the outline.
export function Chip ({ label, isSelected, isFilled = isSelected, icon, trailingIcon, style, ...touchableProps }) {
  const styles = useStyles()
  const color = isFilled ? 'background' : 'text'
  const leadingIcon = isSelected && !trailingIcon ? Check : icon

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      isFilled
      style={[styles.target, style]}
      {...touchableProps}
    >
      {({ pressed }) => (
        <View style={[styles.chip, pressed && styles.pressed, isFilled && styles.filled]}>
          <SelectionFill isSelected={isFilled} />
          {leadingIcon && <Icon icon={leadingIcon} size={16} color={color} />}
          <Text variant={isFilled ? 'monoStrong' : 'mono'} color={color} style={styles.label}>{label}</Text>
          {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
        </View>
      )}
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  filled: { borderColor: colors.text },
  label: { flexShrink: 1 }
}))
