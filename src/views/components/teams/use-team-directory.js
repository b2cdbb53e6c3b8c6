import { useCallback, useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsOnline, selectTeam } from '#core/sync/selectors.js'
import { loadTeamDirectory } from '#core/teams/commands.js'
import { useServices } from '#views/hooks/use-services.js'

// Loads the members and invitations when the page opens, the signal returns, the app returns to the foreground
// or the team changes.
export function useTeamDirectory () {
  const dispatch = useDispatch()
  const { appState } = useServices()
  const isOnline = useSelector(selectIsOnline)
  const teamId = useSelector(selectTeam)?.id
  const [hasFailed, setHasFailed] = useState(false)

  const reload = useCallback(async () => {
    setHasFailed(false)
    await dispatch(loadTeamDirectory()).catch(() => setHasFailed(true))
  }, [dispatch])

  // subscribe also calls its listener at once.
  useEffect(() => {
    if (isOnline) return appState.subscribe(({ isForeground }) => isForeground && reload())
  }, [appState, isOnline, teamId, reload])

  return { hasFailed: hasFailed && isOnline, reload }
}
