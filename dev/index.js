// Entry point of debug builds: the native adapters, with the stack that `npm run dev` starts.

import '#services/native/polyfills.js'

import { NativeModules } from 'react-native'

import { initializeFirebase } from '#services/native/initialize-firebase.js'

import { registerApp } from '../src/register-app.js'
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from './connect-emulators.js'
import { HOST } from './ports.js'

// The stack runs on the machine that served this bundle. A bundle embedded in the app has a file URL, with no host.
const host = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname || HOST

const firebaseInstances = initializeFirebase(EMULATOR_FIREBASE_OPTIONS)
connectEmulators(firebaseInstances, host)
registerApp(firebaseInstances)
