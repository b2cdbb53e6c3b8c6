import { formatCount } from '#shared/format-count.js'
import { DAY_MS } from '#shared/limits.js'
import { INVITATION_LIFETIME_DAYS, isInvitationExpired } from '#shared/team-schemas.js'

// '6 days left' or 'Expired'. expiresAt is the server's time, so the count is capped for a phone whose clock is behind.
export function describeInvitationExpiry (invitation, now) {
  if (isInvitationExpired(invitation, now)) return 'Expired'
  const dayCount = Math.min(Math.ceil((invitation.expiresAt - now) / DAY_MS), INVITATION_LIFETIME_DAYS)
  return `${formatCount(dayCount, 'day')} left`
}
