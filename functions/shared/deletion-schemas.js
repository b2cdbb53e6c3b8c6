import { z } from 'zod'

export const DELETION_CONFIRMATION = 'DELETE'

const MESSAGE = `Type ${DELETION_CONFIRMATION} to confirm.`

export const deletionSchema = z.object({
  confirmation: z.string(MESSAGE).trim().toUpperCase().pipe(z.literal(DELETION_CONFIRMATION, MESSAGE))
})
