// Entry point of release builds.

import '#services/native/polyfills.js'

import Config from 'react-native-config'

import { readFirebaseOptions } from '#services/native/firebase-options.js'
import { initializeFirebase } from '#services/native/initialize-firebase.js'

import { registerApp } from './src/register-app.js'

registerApp(initializeFirebase(readFirebaseOptions(Config)))
