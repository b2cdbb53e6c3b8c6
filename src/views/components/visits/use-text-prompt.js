import { useState } from 'react'

import { Button } from '#views/components/button.js'
import { TextField } from '#views/components/text-field.js'

// Returns the props of a Sheet that asks for one short text and validates it with schema. onSubmit(value) resolves as
// runCommand does. What was typed survives closing the sheet and a failed save.
export function useTextPrompt ({ onClose, title, label, hint, submitLabel, initialText = '', schema, onSubmit }) {
  const [draft, setDraft] = useState(null)
  const [error, setError] = useState(null)
  const text = draft ?? initialText

  function changeText (nextText) {
    setDraft(nextText)
    setError(null)
  }

  async function submitText () {
    const result = schema.safeParse(text)
    if (!result.success) return setError(result.error.issues[0].message)
    onClose()
    const { isDone } = await onSubmit(result.data)
    if (isDone) setDraft(null)
  }

  const field = (
    <TextField
      label={label}
      hint={hint}
      value={text}
      error={error}
      autoFocus
      returnKeyType='done'
      submitBehavior='submit'
      onChangeText={changeText}
      onSubmitEditing={submitText}
    />
  )
  return { title, onClose, children: field, footer: <Button label={submitLabel} onPress={submitText} /> }
}
