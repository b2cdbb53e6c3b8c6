import { useEffect } from 'react'
import { useSelector } from 'react-redux'

import { selectMediaNewestFirst } from '#core/media/selectors.js'
import { loadVisitDetails } from '#core/records/commands.js'
import { useCommand } from '#views/hooks/use-command.js'

// A visit's media, newest first, loaded on demand.
export function useVisitMedia (visitId) {
  const runCommand = useCommand()

  useEffect(() => {
    runCommand(loadVisitDetails([visitId]), { failureMessage: 'This visit’s photos didn’t load. Open it again.' })
  }, [runCommand, visitId])

  return useSelector((state) => selectMediaNewestFirst(state, visitId))
}
