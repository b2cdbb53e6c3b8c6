import { useState } from 'react'
import { StyleSheet } from 'react-native'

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

  const footer = (
    <>
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isDisabled={!canConfirm}
        onPress={() => onAnswer(true)}
      />
      <Button variant='secondary' label={cancelLabel} onPress={() => onAnswer(false)} />
    </>
  )

  return (
    <Sheet isOpen onClose={() => onAnswer(false)} title={title} footer={footer}>
      {Boolean(message) && <Text color='textSecondary'>{message}</Text>}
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
    </Sheet>
  )
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.lg }
})
