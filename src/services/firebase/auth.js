// Firebase Authentication, reduced to a user id.

import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth'

import { toUnavailableError } from './call-function.js'

export function createAuth ({ firebaseAuth }) {
  return {
    // Calls the listener with the user's id or null: once the stored sign-in has been read, and on every change.
    subscribe: (listener) => onAuthStateChanged(firebaseAuth, (user) => listener(user?.uid ?? null)),

    async signInWithToken (token) {
      try {
        await signInWithCustomToken(firebaseAuth, token)
      } catch (error) {
        throw toUnavailableError(error)
      }
    },

    signOut: () => signOut(firebaseAuth)
  }
}
