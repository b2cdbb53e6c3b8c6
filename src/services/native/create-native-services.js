// Everything that the app needs from the phone. dev/preview/services/ has a browser stand-in for each member.

import { Linking } from 'react-native'

import { appState } from './app-state.js'
import { createAudioRecorder } from './audio-recorder.js'
import { CameraView } from './camera-view.js'
import { createClock } from './clock.js'
import { openDatabase } from './database.js'
import { device } from './device.js'
import { documentPicker } from './document-picker.js'
import * as fileSystem from './files.js'
import { generateId } from './generate-id.js'
import * as images from './images.js'
import { libraryPicker } from './library-picker.js'
import { createNetwork } from './network.js'
import { createPdf } from './pdf.js'
import { permissions } from './permissions.js'
import { shareSheet } from './share-sheet.js'
import { download, upload } from './transfers.js'
import { VideoView } from './video-view.js'
import { zip } from './zip.js'

export function createNativeServices () {
  const { prepareDestination, ...files } = fileSystem

  return {
    clock: createClock(),
    generateId,
    network: createNetwork(),
    appState,
    openDatabase,
    device,
    links: { open: (url) => Linking.openURL(url) },
    permissions,
    files: { ...files, download, upload },
    images,
    CameraView,
    VideoView,
    audioRecorder: createAudioRecorder(),
    libraryPicker,
    documentPicker,
    shareSheet,
    pdf: createPdf(),
    zip
  }
}
