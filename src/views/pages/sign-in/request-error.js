// Shows refused input under the field fieldName, and any other failure as the form's root error.
export function showRequestError (form, fieldName, error) {
  form.setError(error.code === 'invalid-argument' ? fieldName : 'root', { message: error.message })
}
