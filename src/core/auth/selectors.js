export const selectAuthStatus = (state) => state.auth.status
export const selectStartupErrorMessage = (state) => state.auth.errorMessage
export const selectUserId = (state) => state.auth.userId

// True from the erasure of a deleted account until the next sign-in.
export const selectIsAccountDeleted = (state) => state.auth.isAccountDeleted

// The stored rows about the account: { user, team, unsentDisplayName, withheldHorseIds, isRestored, damagedKeys }.
export const selectAccount = (state) => state.records.account.all

// { id, email, displayName, teamId }, or null unless signed in. displayName is null until the user has given one.
export const selectUser = (state) => state.auth.status === 'signedIn' ? selectAccount(state).user : null
