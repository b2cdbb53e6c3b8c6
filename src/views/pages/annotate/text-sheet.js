import { useState } from 'react'

import { MAX_ANNOTATION_TEXT_LENGTH } from '#core/media/annotation-shapes.js'
import { Button } from '#views/components/button.js'
import { Sheet } from '#views/components/sheet.js'
import { TextField } from '#views/components/text-field.js'

export function TextSheet ({ onSubmit, onClose }) {
  const [text, setText] = useState('')
  const trimmedText = text.trim()
  const submitText = () => trimmedText && onSubmit(trimmedText)
  const footer = <Button label='Add to photo' isDisabled={!trimmedText} onPress={submitText} />

  return (
    <Sheet isOpen title='Add text' footer={footer} onClose={onClose}>
      <TextField
        autoFocus
        label='Text'
        isLabelHidden
        placeholder='Low heel'
        hint={`Up to ${MAX_ANNOTATION_TEXT_LENGTH} characters. Drag it afterwards to move it.`}
        maxLength={MAX_ANNOTATION_TEXT_LENGTH}
        returnKeyType='done'
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Sheet>
  )
}
