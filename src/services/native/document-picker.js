// The system's file picker. It offers every file, because providers disagree on the types of CSV and vCard.

import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker'

import { getSize } from './files.js'

const COPY_FILE_NAME = 'document'

async function pickDocument () {
  try {
    const [pickedFile] = await pick()
    return pickedFile
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null
    throw error
  }
}

export const documentPicker = {
  async pick () {
    const pickedFile = await pickDocument()
    if (!pickedFile) return null

    // Android returns a content:// URI, which the file system adapter cannot read.
    const [copy] = await keepLocalCopy({
      files: [{ uri: pickedFile.uri, fileName: COPY_FILE_NAME }],
      destination: 'cachesDirectory'
    })
    if (copy.status === 'error') throw new Error(`Copy failed: fileName=${pickedFile.name}, cause=${copy.copyError}`)
    return { uri: copy.localUri, fileName: pickedFile.name ?? COPY_FILE_NAME, byteSize: await getSize(copy.localUri) }
  }
}
