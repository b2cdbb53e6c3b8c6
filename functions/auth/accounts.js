// An account is an Auth user and its users/<uid> document. The first verified code creates both.

import { readDocument } from '../support/documents.js'

async function findOrCreateAuthUser ({ auth }, email) {
  try {
    return await auth.createUser({ email, emailVerified: true })
  } catch (error) {
    if (error.code !== 'auth/email-already-exists') throw error
    return auth.getUserByEmail(email)
  }
}

// Resolves false, and creates nothing, when userId has a deletion request.
function ensureUserDocument (context, userId, email) {
  return context.firestore.runTransaction(async (transaction) => {
    if (await readDocument(context, 'deletionRequests', userId, transaction)) return false
    if (!await readDocument(context, 'users', userId, transaction)) {
      const user = { email, displayName: null, createdAt: context.clock.now(), teamId: null }
      transaction.create(context.firestore.collection('users').doc(userId), user)
    }
    return true
  })
}

// Resolves the uid for email. An account that is being deleted is never revived: the address gets a new, empty one.
export async function ensureAccount (context, email) {
  const { uid } = await findOrCreateAuthUser(context, email)
  if (await ensureUserDocument(context, uid, email)) return uid
  await context.auth.deleteUsers([uid])
  return ensureAccount(context, email)
}
