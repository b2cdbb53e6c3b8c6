// An error whose message can be shown to the user. `code` identifies it for callers, and `cause` keeps the detail.
export function createUserError (code, message, cause) {
  return Object.assign(new Error(message, { cause }), { code, isUserError: true })
}

export function isUserError (error) {
  return error?.isUserError === true
}
