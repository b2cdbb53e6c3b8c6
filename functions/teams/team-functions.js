import { onDocumentUpdated } from 'firebase-functions/firestore'
import { onSchedule } from 'firebase-functions/scheduler'
import { z } from 'zod'

import { idSchema } from '../shared/field-schemas.js'
import { horseSharingSchema, invitationSchema, teamSchema } from '../shared/team-schemas.js'
import { defineCallable } from '../support/define-callable.js'
import { setHorseSharing } from './horse-sharing.js'
import { acceptInvite, cancelInvite, declineInvite, inviteMember } from './invitations.js'
import { copyMemberName, createTeam, leaveTeam, removeMember } from './membership.js'
import { resumeSharingJobs } from './sharing-jobs.js'

// These functions rewrite every record of the horses whose sharing changes.
const options = { timeoutSeconds: 540 }

const invitationIdSchema = z.object({ invitationId: idSchema })

export function createTeamFunctions (context) {
  return {
    createTeam: defineCallable(context, { schema: teamSchema, handler: createTeam }),
    inviteMember: defineCallable(context, { schema: invitationSchema, handler: inviteMember }),
    acceptInvite: defineCallable(context, { schema: invitationIdSchema, handler: acceptInvite }),
    declineInvite: defineCallable(context, { schema: invitationIdSchema, handler: declineInvite }),
    cancelInvite: defineCallable(context, { schema: invitationIdSchema, handler: cancelInvite }),
    removeMember: defineCallable(context, { schema: z.object({ userId: idSchema }), handler: removeMember, options }),
    leaveTeam: defineCallable(context, { schema: z.object({}), handler: leaveTeam, options }),
    setHorseSharing: defineCallable(context, { schema: horseSharingSchema, handler: setHorseSharing, options }),
    resumeSharingJobs: onSchedule({ schedule: 'every 10 minutes', ...options }, () => resumeSharingJobs(context)),
    copyMemberName: onDocumentUpdated('users/{userId}', (event) => copyMemberName(context, event.params.userId))
  }
}
