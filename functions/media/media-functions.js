import { onDocumentWritten } from 'firebase-functions/firestore'
import { HttpsError } from 'firebase-functions/https'
import { z } from 'zod'

import { idSchema } from '../shared/field-schemas.js'
import { defineCallable } from '../support/define-callable.js'
import { requireReadableMedia } from './media-access.js'
import { createMediaUrl, isVariantStored } from './stored-files.js'
import { retryTranscription, transcribeAudio } from './transcription.js'
import { completeUpload, createUpload, removeMedia } from './uploads.js'

// Hashing a long video and transcribing a long recording both take minutes.
const LONG_RUNNING_OPTIONS = { timeoutSeconds: 540, memory: '512MiB' }

const keySchema = z.string()
  .regex(/^[\w-]{1,128}\/[\w-]{1,128}\/(original|thumbnail)$/, 'Expected key to be ownerId/mediaId/variant.')
  .transform((key) => {
    const [ownerId, mediaId, variant] = key.split('/')
    return { ownerId, mediaId, variant }
  })

const fileSchema = z.object({ key: keySchema })
const uploadSchema = fileSchema.extend({ byteSize: z.number().int().positive('The file is empty.') })

async function getDownloadUrl (context, { input: { key }, user }) {
  const media = await requireReadableMedia(context, user, key)
  if (!isVariantStored(media, key.variant)) throw new HttpsError('not-found', 'This file is still uploading.')
  return { url: await createMediaUrl(context, media, key.variant) }
}

export function createMediaFunctions (context) {
  return {
    createUpload: defineCallable(context, { schema: uploadSchema, handler: createUpload }),
    completeUpload: defineCallable(context, {
      schema: fileSchema, handler: completeUpload, options: LONG_RUNNING_OPTIONS
    }),
    getDownloadUrl: defineCallable(context, { schema: fileSchema, handler: getDownloadUrl }),
    removeMedia: defineCallable(context, { schema: fileSchema, handler: removeMedia }),
    retryTranscription: defineCallable(context, {
      schema: z.object({ mediaId: idSchema }), handler: retryTranscription
    }),
    // An instance holds each recording in memory while it waits, hence the low concurrency.
    transcribeAudio: onDocumentWritten(
      { document: 'transcripts/{mediaId}', retry: true, concurrency: 4, ...LONG_RUNNING_OPTIONS },
      (event) => transcribeAudio(context, event)
    )
  }
}
