// Commands on saved media and their transcripts.

import { selectUserId } from '#core/auth/selectors.js'
import { toSafeFileName } from '#core/export/file-names.js'
import { editRecord, endEditingPeriod } from '#core/records/commands.js'
import { pullTranscripts } from '#core/sync/commands.js'
import { getVisitDate } from '#shared/local-time.js'
import { FILE_EXTENSIONS, getMediaPath } from '#shared/media-files.js'

import { downloadMediaFile } from './downloads.js'

// Resolves to the uri of the file on this phone, downloading it first if it is missing.
export const ensureMediaFile = ({ media, variant, signal, onProgress }) => async (dispatch, getState, services) => {
  const uri = services.files.getUri(getMediaPath(selectUserId(getState()), media, variant))
  if (await services.files.exists(uri)) return uri
  // On a weak signal, the first byte can take a minute.
  onProgress?.(0)
  await downloadMediaFile(services, { media, variant, uri, signal, onProgress })
  return uri
}

export const shareMediaFile = ({ media, visit, horseName }) => async (dispatch, getState, { shareSheet }) => {
  const uri = await dispatch(ensureMediaFile({ media, variant: 'original' }))
  const fileName = `${toSafeFileName(horseName, 'Horse')}_${getVisitDate(visit)}.${FILE_EXTENSIONS[media.contentType]}`
  await shareSheet.shareFile({ uri, fileName, contentType: media.contentType })
}

// labels holds hoofPosition, hoofView or both.
export const labelMedia = (media, labels) => editRecord({ collection: 'media', record: media, changes: labels })

export const deleteMedia = (media) => (dispatch, getState, { clock }) => (
  dispatch(editRecord({ collection: 'media', record: media, changes: { deletedAt: clock.now() } }))
)

export const restoreMedia = (media) => editRecord({ collection: 'media', record: media, changes: { deletedAt: null } })

export const editTranscript = (transcript, editedText) => (
  editRecord({ collection: 'transcripts', record: transcript, changes: { editedText, edited: true }, isTyping: true })
)

export const endTranscriptEditing = (transcript) => (
  endEditingPeriod({ collection: 'transcripts', record: transcript, field: 'editedText' })
)

export const retryTranscription = (media) => async (dispatch, getState, { callFunction }) => {
  await callFunction('retryTranscription', { mediaId: media.id })
  await dispatch(pullTranscripts())
}
