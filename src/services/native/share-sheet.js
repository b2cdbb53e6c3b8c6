// The system's share sheet. Dismissing it is not an error.

import Share from 'react-native-share'

import { copy, getTemporaryUri, remove } from './files.js'

const SHARED_DIRECTORY_PATH = 'shared'

async function shareLink ({ url, message }) {
  await Share.open({ url, message, failOnCancel: false })
}

// The recipient sees the name of the file on disk, so a copy is shared. On Android the receiving app reads the copy
// after the sheet has closed, so it is kept until the next file is shared.
async function shareFile ({ uri, fileName, contentType }) {
  const sharedUri = getTemporaryUri(`${SHARED_DIRECTORY_PATH}/${fileName}`)
  await remove(getTemporaryUri(SHARED_DIRECTORY_PATH))
  await copy(uri, sharedUri)
  await Share.open({ url: sharedUri, type: contentType, failOnCancel: false })
}

export const shareSheet = { shareLink, shareFile }
