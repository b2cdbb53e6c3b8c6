// Inputs and limits of the team callables, shared with the app's forms.

import { z } from 'zod'

import { buildRequiredTextSchema, emailSchema, idSchema } from './field-schemas.js'
import { DAY_MS, MAX_LABEL_LENGTH } from './limits.js'

export const INVITATION_LIFETIME_DAYS = 7
export const INVITATION_LIFETIME_MS = INVITATION_LIFETIME_DAYS * DAY_MS
export const MAX_TEAM_SIZE = 25
export const MAX_HORSES_PER_SHARING_CALL = 20

export const teamSchema = z.object({
  name: buildRequiredTextSchema(MAX_LABEL_LENGTH, 'Enter a name for the team.')
})

export const invitationSchema = z.object({ email: emailSchema })

export const horseSharingSchema = z.object({
  horseIds: z.array(idSchema)
    .min(1, 'Choose a horse.')
    .max(MAX_HORSES_PER_SHARING_CALL, `Choose up to ${MAX_HORSES_PER_SHARING_CALL} horses at a time.`),
  isShared: z.boolean()
})

export function isInvitationExpired (invitation, now) {
  return invitation.expiresAt <= now
}
