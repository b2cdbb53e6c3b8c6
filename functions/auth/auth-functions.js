import { requestCodeSchema, verifyCodeSchema } from '../shared/sign-in-schemas.js'
import { definePublicCallable } from '../support/define-callable.js'
import { ensureAccount } from './accounts.js'
import { consumeSignInCode, enforceCodeRateLimits, sendSignInCode } from './sign-in-codes.js'

const PURPOSE = 'signIn'

// Never looks the account up, so neither the reply nor its timing reveals whether one exists.
async function requestCode (context, { input: { email }, callerAddress }) {
  await enforceCodeRateLimits(context, { email, callerAddress })
  await sendSignInCode(context, { email, purpose: PURPOSE, action: 'sign in to Clinch' })
  return {}
}

async function verifyCode (context, { input: { email, code } }) {
  await consumeSignInCode(context, { email, purpose: PURPOSE, code })
  const userId = await ensureAccount(context, email)
  return { token: await context.auth.createCustomToken(userId) }
}

export function createAuthFunctions (context) {
  return {
    requestCode: definePublicCallable(context, { schema: requestCodeSchema, handler: requestCode }),
    verifyCode: definePublicCallable(context, { schema: verifyCodeSchema, handler: verifyCode })
  }
}
