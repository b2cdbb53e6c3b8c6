// The system's photo picker, which needs no permission. It returns temporary copies of the chosen files.

import { launchImageLibrary } from 'react-native-image-picker'

// selectionLimit 0 is unlimited; 'compatible' converts HEIC and HEVC on iOS.
const PICKER_OPTIONS = { mediaType: 'mixed', selectionLimit: 0, assetRepresentationMode: 'compatible' }

// The library gives 0 for what it could not read. On iOS, a video's width and height ignore its rotation.
function toItem ({ uri, fileName, type, fileSize, duration, width, height }) {
  return {
    uri,
    fileName,
    contentType: type === 'image/jpg' ? 'image/jpeg' : type,
    byteSize: fileSize,
    durationMs: Math.round(duration * 1000) || null,
    width: width || null,
    height: height || null
  }
}

export const libraryPicker = {
  async pick () {
    const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary(PICKER_OPTIONS)
    if (errorCode) throw new Error(`Library pick failed: errorCode=${errorCode}, errorMessage=${errorMessage}`)
    return didCancel ? [] : assets.map(toItem)
  }
}
