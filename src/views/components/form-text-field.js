import { useController } from 'react-hook-form'

import { TextField } from './text-field.js'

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
