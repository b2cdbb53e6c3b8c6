import { useCallback, useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectIsOnline, selectTeam } from '#core/sync/selectors.js'
import { loadTeamDirectory } from '#core/teams/commands.js'

// Loads the members and invitations when the page opens, the signal returns or the team changes.
export function useTeamDirectory () {
  const dispatch = useDispatch()
  const isOnline = useSelector(selectIsOnline)
  const teamId = useSelector(selectTeam)?.id
  const [hasFailed, setHasFailed] = useState(false)

  const reload = useCallback(async () => {
    setHasFailed(false)
    await dispatch(loadTeamDirectory()).catch(() => setHasFailed(true))
  }, [dispatch])

  useEffect(() => {
    if (isOnline) reload()
  }, [isOnline, teamId, reload])

  return { hasFailed: hasFailed && isOnline, reload }
}
