import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'

import { useLeaveGuard } from './use-leave-guard.js'

// A form that validates with schema and asks before its changes are discarded.
// submit() calls onSubmit({ values, changes }). changes holds only the fields edited here, so that saving never
// overwrites a field that another phone changed while the form was open.
export function useRecordForm ({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues })
  const { isDirty, dirtyFields } = form.formState
  useLeaveGuard(isDirty)

  const submit = form.handleSubmit((values) => {
    const changes = Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]))
    return onSubmit({ values, changes })
  })

  // Makes the keyboard's return key move to the field nextName.
  function getNextFieldProps (nextName) {
    return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextName) }
  }

  return { control: form.control, submit, getNextFieldProps }
}

// Returns the named fields of record as the text that their inputs show. record is undefined for a new one.
export function getTextValues (record, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, String(record?.[name] ?? '')]))
}
