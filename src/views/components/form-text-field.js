import { useController } from 'react-hook-form'

import { TextField } from './text-field.js'

// For names of people, horses and places, which the keyboard must not correct.
export const NAME_INPUT_PROPS = { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false }

export const EMAIL_INPUT_PROPS = { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false }

// A TextField bound to one react-hook-form field. A null value shows as empty text.
export function FormTextField ({ control, name, ...textFieldProps }) {
  const { field: { ref, value, onChange, onBlur }, fieldState } = useController({ control, name })

  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  )
}
