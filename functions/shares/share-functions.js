import { onRequest } from 'firebase-functions/https'
import { z } from 'zod'

import { idSchema } from '../shared/field-schemas.js'
import { shareInputSchema } from '../shared/share-schemas.js'
import { defineCallable } from '../support/define-callable.js'
import { createShare } from './create-share.js'
import { getShare } from './get-share.js'
import { revokeShare } from './revoke-share.js'

export function createShareFunctions (context) {
  return {
    createShare: defineCallable(context, { schema: shareInputSchema, handler: createShare }),
    revokeShare: defineCallable(context, { schema: z.object({ shareId: idSchema }), handler: revokeShare }),
    getShare: onRequest({ invoker: 'public' }, (request, response) => getShare(context, request, response))
  }
}
