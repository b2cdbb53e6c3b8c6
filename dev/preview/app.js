// The browser preview's entry point. ?path= opens a screen; window.preview serves the control panel and the tests.

import { initializeApp } from 'firebase/app'
import { indexedDBLocalPersistence, initializeAuth } from 'firebase/auth'
import { getFirestore } from 'firebase/firestore/lite'
import { getFunctions } from 'firebase/functions'
import { AppRegistry } from 'react-native'

import { createAppStore } from '#core/store.js'
import { createFirebaseServices } from '#services/firebase/create-firebase-services.js'

import { App } from '../../src/app.js'
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '../connect-emulators.js'
import { HOST } from '../ports.js'
import { createControls } from './controls.js'
import { installOfflineFetch } from './offline-fetch.js'
import { createBrowserServices } from './services/create-browser-services.js'

function initializeFirebase () {
  const firebaseApp = initializeApp(EMULATOR_FIREBASE_OPTIONS)
  const firebaseInstances = {
    firebaseAuth: initializeAuth(firebaseApp, { persistence: indexedDBLocalPersistence }),
    firestore: getFirestore(firebaseApp),
    functions: getFunctions(firebaseApp)
  }
  connectEmulators(firebaseInstances, HOST)
  return firebaseInstances
}

async function startPreview () {
  const controls = createControls()
  installOfflineFetch(controls)
  const browserServices = await createBrowserServices({ controls })
  const services = {
    ...browserServices,
    ...createFirebaseServices({ ...initializeFirebase(), files: browserServices.files })
  }
  const store = createAppStore(services)
  const initialPath = new URLSearchParams(window.location.search).get('path') ?? undefined

  AppRegistry.registerComponent('Clinch', () => App)
  AppRegistry.runApplication('Clinch', {
    rootTag: document.getElementById('app'),
    initialProps: { services, store, initialPath }
  })
  window.preview = { controls, services, store }
}

startPreview()
