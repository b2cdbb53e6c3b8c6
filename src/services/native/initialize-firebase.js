// Creates the Firebase SDK instances for a phone, where the sign-in is kept in AsyncStorage.

import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { initializeApp } from 'firebase/app'
import { getReactNativePersistence, initializeAuth } from 'firebase/auth'
import { getFirestore } from 'firebase/firestore/lite'
import { getFunctions } from 'firebase/functions'

export function initializeFirebase (options) {
  const firebaseApp = initializeApp(options)
  const persistence = getReactNativePersistence(createAsyncStorage('firebase-auth'))
  return {
    firebaseAuth: initializeAuth(firebaseApp, { persistence }),
    firestore: getFirestore(firebaseApp),
    functions: getFunctions(firebaseApp)
  }
}
