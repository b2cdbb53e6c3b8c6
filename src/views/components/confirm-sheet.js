import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'

import { Button } from './button.js'
import { Sheet } from './sheet.js'
import { Text } from './text.js'
import { TextField } from './text-field.js'

// With requiredText, the confirm button stays disabled until that text is typed.
export function ConfirmSheet ({
  title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = false, requiredText, onAnswer
}) {
  const [typedText, setTypedText] = useState('')
  const canConfirm = !requiredText || typedText.trim() === requiredText

  // With a field, the buttons share one row, so that all three fit above the keyboard of a small phone.
  const buttonProps = requiredText ? { size: 'large', style: styles.rowButton } : {}

  const footer = (
    <>
      {Boolean(requiredText) && (
        <TextField
          label={`Type ${requiredText} to confirm`}
          value={typedText}
          autoCapitalize='characters'
          autoCorrect={false}
          onChangeText={setTypedText}
          style={styles.field}
        />
      )}
      <View style={[styles.buttons, requiredText && styles.buttonRow]}>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isDisabled={!canConfirm}
          onPress={() => onAnswer(true)}
          {...buttonProps}
        />
        <Button variant='secondary' label={cancelLabel} onPress={() => onAnswer(false)} {...buttonProps} />
      </View>
    </>
  )

  return (
    <Sheet isOpen onClose={() => onAnswer(false)} title={title} footer={footer}>
      {Boolean(message) && <Text color='textSecondary'>{message}</Text>}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  field: { marginBottom: SPACING.sm },
  buttons: { gap: SPACING.sm },
  buttonRow: { flexDirection: 'row-reverse' },
  rowButton: { flex: 1 }
})
