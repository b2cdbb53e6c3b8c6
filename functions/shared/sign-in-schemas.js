import { z } from 'zod'

import { emailSchema } from './field-schemas.js'

export const SIGN_IN_CODE_LENGTH = 6
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10

const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code from the email.`

// Accepts a pasted code that contains spaces.
export const signInCodeSchema = z.string(CODE_MESSAGE)
  .transform((code) => code.replace(/\s/g, ''))
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH, CODE_MESSAGE).regex(/^\d+$/, CODE_MESSAGE))

export const requestCodeSchema = z.object({ email: emailSchema })

export const verifyCodeSchema = z.object({ email: emailSchema, code: signInCodeSchema })
