// A transcript whose status becomes 'pending' is transcribed. The server writes only text and status, and the farrier
// only editedText and edited, so a late or repeated result cannot overwrite an edit.

import { FieldValue } from 'firebase-admin/firestore'
import { HttpsError } from 'firebase-functions/https'
import { logger } from 'firebase-functions/logger'

import { MAX_TRANSCRIPT_LENGTH } from '../shared/limits.js'
import { getMediaKey } from '../shared/media-files.js'
import { readDocument } from '../support/documents.js'
import { requireWritableMedia } from './media-access.js'
import { buildTranscriptionPrompt } from './transcription-prompt.js'

export function buildPendingTranscript (media, now) {
  const { id, ownerId, visitId, horseId, horseOwnerId, teamId } = media
  return {
    mediaId: id,
    ownerId,
    visitId,
    horseId,
    horseOwnerId,
    teamId,
    text: null,
    status: 'pending',
    editedText: null,
    edited: false,
    fieldVersions: {},
    updatedAt: now,
    receivedAt: FieldValue.serverTimestamp(),
    syncedAt: FieldValue.serverTimestamp()
  }
}

// Applies changes only while the transcript's status is one of expectedStatuses. A tombstone has no status.
function updateTranscript (context, mediaId, expectedStatuses, changes) {
  return context.firestore.runTransaction(async (transaction) => {
    const transcript = await readDocument(context, 'transcripts', mediaId, transaction)
    if (!expectedStatuses.includes(transcript?.status)) return
    const reference = context.firestore.collection('transcripts').doc(mediaId)
    transaction.update(reference, { ...changes, syncedAt: FieldValue.serverTimestamp() })
  })
}

async function requestText (context, transcript) {
  const visit = await readDocument(context, 'visits', transcript.visitId)
  const prompt = buildTranscriptionPrompt(visit?.horseName ?? 'unnamed')
  try {
    return await context.transcriber.transcribe(getMediaKey(transcript, 'original'), { prompt })
  } catch (error) {
    logger.error('Transcription failed', { mediaId: transcript.id, reason: error.message })
    return null
  }
}

// Handles a write to transcripts/{mediaId}. Events can arrive late or more than once.
export async function transcribeAudio (context, { data: change, params: { mediaId } }) {
  if (change.after.get('status') !== 'pending' || change.before.get('status') === 'pending') return
  const transcript = await readDocument(context, 'transcripts', mediaId)
  if (transcript?.status !== 'pending') return

  const text = await requestText(context, transcript)
  if (text === null) {
    await updateTranscript(context, mediaId, ['pending'], { status: 'failed' })
  } else {
    const changes = { status: 'done', text: text.slice(0, MAX_TRANSCRIPT_LENGTH) }
    await updateTranscript(context, mediaId, ['pending', 'failed'], changes)
  }
}

export async function retryTranscription (context, { input: { mediaId }, user }) {
  const media = await requireWritableMedia(context, user, { mediaId })
  if (media.kind !== 'audio') throw new HttpsError('invalid-argument', 'Only a voice note can be transcribed.')
  await updateTranscript(context, mediaId, ['failed'], { status: 'pending' })
  return {}
}
