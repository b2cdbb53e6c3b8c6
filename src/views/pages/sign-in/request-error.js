import { describeFailure } from '#views/hooks/use-command.js'

// Shows refused input under the field fieldName, and any other failure as the form's root error.
export function showRequestError (form, fieldName, error) {
  const message = describeFailure(error, 'That didn’t work. Check your signal and try again.')
  form.setError(error.code === 'invalid-argument' ? fieldName : 'root', { message })
}
