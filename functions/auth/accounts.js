// An account is a users/<uid> document and its Auth user. The first verified code creates both. The document decides
// whose an address is: only the server writes it, whereas a signed-in phone can ask Auth to change its own address.

// An Auth user that already holds email has no document for it: it is being deleted, or never proved the address.
// It is replaced, so that nobody else holds a session for the new account.
async function createAuthUser ({ auth }, email) {
  const properties = { email, emailVerified: true }
  try {
    return await auth.createUser(properties)
  } catch (error) {
    if (error.code !== 'auth/email-already-exists') throw error
    await auth.deleteUser((await auth.getUserByEmail(email)).uid)
    return auth.createUser(properties)
  }
}

// Resolves the uid for email. A deletion request removes the document, so that address gets a new, empty account.
export async function ensureAccount (context, email) {
  const users = context.firestore.collection('users')
  const { docs: [existingUser] } = await users.where('email', '==', email).limit(1).get()
  if (existingUser) return existingUser.id

  const { uid } = await createAuthUser(context, email)
  await users.doc(uid).create({ email, displayName: null, createdAt: context.clock.now(), teamId: null })
  return uid
}
