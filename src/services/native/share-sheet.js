// The system's share sheet. Dismissing it is not an error.

import Share from 'react-native-share'

import { toPath } from './file-uri.js'
import { copy, getTemporaryUri, remove } from './files.js'

const SHARED_DIRECTORY_PATH = 'shared'

async function shareLink ({ url, message }) {
  await Share.open({ url, message, failOnCancel: false })
}

// On Android the receiving app reads the copy after the sheet has closed, so it is kept until the next copy is made.
async function createNamedCopy (uri, fileName) {
  const copyUri = getTemporaryUri(`${SHARED_DIRECTORY_PATH}/${fileName}`)
  await remove(getTemporaryUri(SHARED_DIRECTORY_PATH))
  await copy(uri, copyUri)
  return copyUri
}

// The recipient sees the name of the file on disk, and Android shares only from the temporary directory.
async function shareFile ({ uri, fileName, contentType }) {
  const isShareable = uri.startsWith(getTemporaryUri('')) && toPath(uri).endsWith(`/${fileName}`)
  const url = isShareable ? uri : await createNamedCopy(uri, fileName)
  await Share.open({ url, type: contentType, failOnCancel: false })
}

export const shareSheet = { shareLink, shareFile }
