import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { FormTextField } from '#views/components/form-text-field.js'
import { Sheet } from '#views/components/sheet.js'
import { Text } from '#views/components/text.js'

// A form of one field. If onSubmit rejects, its message appears under the field and the typed text stays.
export function SingleFieldSheet ({ title, message, schema, name, submitLabel, onSubmit, onClose, ...fieldProps }) {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema), defaultValues: { [name]: '' }
  })

  const submit = handleSubmit(async (values) => {
    try {
      await onSubmit(values)
      onClose()
    } catch (error) {
      setError(name, { message: error.message })
    }
  })

  const footer = <Button label={submitLabel} isBusy={formState.isSubmitting} onPress={submit} />

  return (
    <Sheet isOpen title={title} onClose={onClose} footer={footer}>
      <Text color='textSecondary'>{message}</Text>
      <FormTextField
        control={control}
        name={name}
        autoFocus
        onSubmitEditing={() => !formState.isSubmitting && submit()}
        style={styles.field}
        {...fieldProps}
      />
    </Sheet>
  )
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.lg }
})
