import Users from 'lucide-react-native/icons/users'
import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectIsOnline, selectTeam } from '#core/sync/selectors.js'
import { loadReceivedInvitations } from '#core/teams/commands.js'
import { selectReceivedInvitations } from '#core/teams/selectors.js'
import { isInvitationExpired } from '#shared/team-schemas.js'
import { Banner } from '#views/components/banner.js'
import { useNow } from '#views/hooks/use-now.js'
import { useServices } from '#views/hooks/use-services.js'
import { PATHS } from '#views/paths.js'

// Renders only for a farrier who has no team and an open invitation. It checks on reconnecting and on foregrounding.
export function InvitationBanner () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { appState } = useServices()
  const now = useNow()
  const isOnline = useSelector(selectIsOnline)
  const hasTeam = Boolean(useSelector(selectTeam))
  const invitation = useSelector(selectReceivedInvitations).find((entry) => !isInvitationExpired(entry, now))

  useEffect(() => {
    if (hasTeam || !isOnline) return
    // A failure is left to the Team page, which repeats the request and reports it.
    const checkInvitations = () => dispatch(loadReceivedInvitations())
      .catch((error) => console.warn('Loading invitations failed:', error))
    checkInvitations()
    return appState.subscribe(({ isForeground }) => isForeground && checkInvitations())
  }, [appState, dispatch, hasTeam, isOnline])

  if (hasTeam || !invitation) return null

  return (
    <Banner tone='info' icon={Users} actionLabel='View' onAction={() => navigate(PATHS.team)}>
      {invitation.invitedByName} has invited you to {invitation.teamName}.
    </Banner>
  )
}
