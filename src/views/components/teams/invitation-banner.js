import Users from 'lucide-react-native/icons/users'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectTeam } from '#core/sync/selectors.js'
import { selectReceivedInvitations } from '#core/teams/selectors.js'
import { isInvitationExpired } from '#shared/team-schemas.js'
import { Banner } from '#views/components/banner.js'
import { useNow } from '#views/hooks/use-now.js'
import { PATHS } from '#views/paths.js'

import { useTeamDirectory } from './use-team-directory.js'

// A failed load shows nothing here; the Team page repeats the request and reports it.
function OpenInvitationBanner () {
  const navigate = useNavigate()
  const now = useNow()
  const invitation = useSelector(selectReceivedInvitations).find((entry) => !isInvitationExpired(entry, now))
  useTeamDirectory()

  if (!invitation) return null

  return (
    <Banner tone='info' icon={Users} actionLabel='View' onAction={() => navigate(PATHS.team)}>
      {invitation.invitedByName} has invited you to {invitation.teamName}.
    </Banner>
  )
}

// Renders only for a farrier who has no team and an open invitation.
export function InvitationBanner () {
  return useSelector(selectTeam) ? null : <OpenInvitationBanner />
}
