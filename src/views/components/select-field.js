import ChevronDown from 'lucide-react-native/icons/chevron-down'

import { FIELD_HEIGHT, SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'

import { Field } from './field.js'
import { Icon } from './icon.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

// A field whose value is chosen elsewhere, usually in a sheet. value is the text to show.
export function SelectField ({ label, value, placeholder, onPress, icon = ChevronDown, error, hint, style }) {
  const styles = useStyles()
  const text = value || placeholder

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={[styles.box, error && styles.invalid]}>
        <Text color={value ? 'text' : 'textMuted'} numberOfLines={2} style={styles.value}>{text}</Text>
        <Icon icon={icon} size={20} color='textSecondary' />
      </Touchable>
    </Field>
  )
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1, fontSize: 17 }
}))
