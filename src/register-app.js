// Hands the phone's services to the app, and registers it under the name that the native projects launch.

import { AppRegistry } from 'react-native'

import { createAppStore } from '#core/store.js'
import { createFirebaseServices } from '#services/firebase/create-firebase-services.js'
import { createNativeServices } from '#services/native/create-native-services.js'

import appManifest from '../app.json'
import { App } from './app.js'

// firebaseInstances is the result of initializeFirebase.
export function registerApp (firebaseInstances) {
  const nativeServices = createNativeServices()
  const services = {
    ...nativeServices,
    ...createFirebaseServices({ ...firebaseInstances, files: nativeServices.files })
  }
  // Android remounts Root when it recreates the activity. A store per mount would leave two syncing one database.
  const store = createAppStore(services)

  AppRegistry.registerComponent(appManifest.name, () => function Root () {
    return <App services={services} store={store} />
  })
}
