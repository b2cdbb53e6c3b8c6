import Check from 'lucide-react-native/icons/check'
import Minus from 'lucide-react-native/icons/minus'
import { View } from 'react-native'

import { MIN_TOUCH_SIZE, SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'

import { Icon } from './icon.js'
import { Touchable } from './touchable.js'

// isChecked is true, false or 'mixed'. label is the accessible name; children follow the box inside the touch target.
export function Checkbox ({ isChecked, onChange, label, isDisabled, style, children }) {
  const styles = useStyles()

  return (
    <Touchable
      role='checkbox'
      aria-label={label}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onChange(isChecked !== true)}
      style={[styles.row, style]}
    >
      <View style={[styles.box, isChecked && styles.checked]}>
        {isChecked && <Icon icon={isChecked === 'mixed' ? Minus : Check} size={18} color='onAccent' />}
      </View>
      {children}
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent }
}))
