import { FieldValue } from 'firebase-admin/firestore'
import { HttpsError } from 'firebase-functions/https'

import { readDocument } from '../support/documents.js'

// Revoking twice keeps the first revokedAt.
export async function revokeShare (context, { input: { shareId }, user }) {
  const share = await readDocument(context, 'shares', shareId)
  if (share?.ownerId !== user.id) throw new HttpsError('not-found', 'This link isn’t one of yours.')

  const revokedAt = share.revokedAt ?? context.clock.now()
  await context.firestore.collection('shares').doc(shareId)
    .update({ revokedAt, syncedAt: FieldValue.serverTimestamp() })
  return { revokedAt }
}
