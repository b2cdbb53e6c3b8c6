// Callable functions with validated input. The message of every HttpsError is shown to users.

import { HttpsError, onCall } from 'firebase-functions/https'

import { readDocument } from './documents.js'

function parseInput (schema, data) {
  const result = schema.safeParse(data ?? {})
  if (result.success) return result.data
  const [issue] = result.error.issues
  throw new HttpsError('invalid-argument', issue.message, { field: issue.path.join('.') })
}

// Google's front end appends the peer address to X-Forwarded-For; earlier entries are supplied by the caller.
export function getCallerAddress (httpRequest) {
  return httpRequest.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? httpRequest.ip ?? 'unknown'
}

async function requireUser (context, auth) {
  if (!auth) throw new HttpsError('unauthenticated', 'Sign in to continue.')
  const user = await readDocument(context, 'users', auth.uid)
  if (!user) throw new HttpsError('permission-denied', 'This account has been deleted.')
  return user
}

// handler(context, { input, user }), where user is users/<uid> with its id. options are those of onCall.
export function defineCallable (context, { schema, handler, options = {} }) {
  return onCall(options, async (request) => {
    const user = await requireUser(context, request.auth)
    return handler(context, { input: parseInput(schema, request.data), user })
  })
}

// handler(context, { input, callerAddress }), for callers who are not signed in.
export function definePublicCallable (context, { schema, handler }) {
  return onCall(async (request) => (
    handler(context, { input: parseInput(schema, request.data), callerAddress: getCallerAddress(request.rawRequest) })
  ))
}
