// Browser stand-ins with the shape of createNativeServices(), driven by the preview's developer controls.

import { appState } from '#services/native/app-state.js'
import { createClock } from '#services/native/clock.js'
import { openDatabase } from '#services/native/database.js'
import { device } from '#services/native/device.js'
import { generateId } from '#services/native/generate-id.js'

import { createPdf, createZip } from './archives.js'
import { createAudioRecorder } from './audio-recorder.js'
import { createCameraView } from './camera-view.js'
import { openFileCache } from './file-cache.js'
import { createFiles } from './files.js'
import { createImages } from './images.js'
import { createPickers } from './pickers.js'
import { createSystemUi } from './system-ui.js'
import { VideoView } from './video-view.js'

const DENIAL_CONTROLS = { camera: 'isCameraDenied', microphone: 'isMicrophoneDenied' }

export async function createBrowserServices ({ controls }) {
  const fileCache = await openFileCache({ controls })
  const dependencies = { controls, fileCache }
  const { shareLink, shareFile, openLink, openSettings } = createSystemUi(dependencies)

  return {
    clock: createClock(() => Date.now() + controls.get().clockOffsetMs),
    generateId,
    network: createNetwork(controls),
    appState,
    openDatabase: (name) => openFallibleDatabase(name, controls),
    device,
    links: { open: openLink },
    permissions: {
      request: async (permission) => controls.get()[DENIAL_CONTROLS[permission]] ? 'denied' : 'granted',
      openSettings
    },
    files: createFiles(dependencies),
    images: createImages(dependencies),
    CameraView: createCameraView(dependencies),
    VideoView,
    audioRecorder: createAudioRecorder(dependencies),
    ...createPickers(dependencies),
    shareSheet: { shareLink, shareFile },
    pdf: createPdf(dependencies),
    zip: createZip(dependencies)
  }
}

function createNetwork (controls) {
  function getStatus () {
    const { isOffline, isWifi } = controls.get()
    return { isOnline: !isOffline, isWifi: !isOffline && isWifi }
  }

  function subscribe (listener) {
    let status = getStatus()
    listener(status)
    return controls.subscribe(() => {
      const previousStatus = status
      status = getStatus()
      if (status.isOnline !== previousStatus.isOnline || status.isWifi !== previousStatus.isWifi) listener(status)
    })
  }

  return { subscribe }
}

// AsyncStorage's own web build stores in IndexedDB, so only the failure is simulated.
function openFallibleDatabase (name, controls) {
  const database = openDatabase(name)

  async function setMany (entries) {
    if (controls.get().isStorageFailing) throw new Error(`Write failed: database=${name}, isStorageFailing=true`)
    await database.setMany(entries)
  }

  return { ...database, setMany }
}
