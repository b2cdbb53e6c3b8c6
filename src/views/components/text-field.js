import { StyleSheet } from 'react-native'

import { SPACING } from '#styles/spacing.js'

import { Field } from './field.js'
import { InputBox } from './input-box.js'
import { Text } from './text.js'

export function TextField ({ label, isLabelHidden = false, error, hint, suffix, style, ...inputProps }) {
  return (
    <Field label={isLabelHidden ? null : label} error={error} hint={hint} style={style}>
      <InputBox
        aria-label={label}
        hasError={Boolean(error)}
        trailing={suffix ? <Text variant='mono' color='textSecondary' style={styles.suffix}>{suffix}</Text> : null}
        {...inputProps}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  suffix: { paddingRight: SPACING.md }
})
