// The two form posts of a team link. Each takes the scope that get-share.js builds.

import { HttpsError } from 'firebase-functions/https'

import { requestCodeSchema, verifyCodeSchema } from '../shared/sign-in-schemas.js'
import { getCallerAddress } from '../support/define-callable.js'
import { buildCodePage, buildEmailPage } from './pages/notice-pages.js'
import { sendTeamCode, startTeamSession } from './team-session.js'

const WRONG_CODE_MESSAGE = 'That code isn’t right, or it has expired.'

export async function handleCodeRequest (context, { request, sendPage, share, sharePath }) {
  const sendError = (errorMessage) => sendPage(buildEmailPage({ sharePath, email: request.body?.email, errorMessage }))
  const { data, error: inputError } = requestCodeSchema.safeParse(request.body ?? {})
  if (inputError) return sendError(inputError.issues[0].message)

  try {
    await sendTeamCode(context, share, { email: data.email, callerAddress: getCallerAddress(request) })
  } catch (error) {
    if (error instanceof HttpsError) return sendError(error.message)
    throw error
  }
  sendPage(buildCodePage({ sharePath, email: data.email }))
}

export async function handleSessionRequest (context, { request, response, sendPage, share, sharePath }) {
  const sendError = (errorMessage) => sendPage(buildCodePage({ sharePath, email: request.body?.email, errorMessage }))
  const { data, error: inputError } = verifyCodeSchema.safeParse(request.body ?? {})
  if (inputError) return sendError(inputError.issues[0].message)

  const isStarted = await startTeamSession(context, share, { ...data, response, sharePath })
  if (!isStarted) return sendError(WRONG_CODE_MESSAGE)
  response.redirect(303, sharePath)
}
