import { useRef } from 'react'
import { useStore } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { startVisit } from '#core/visits/commands.js'
import { selectOwnOpenVisit } from '#core/visits/selectors.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useServices } from '#views/hooks/use-services.js'

import { buildVisitPath } from './visit-paths.js'

// Returns openVisit(horse, { replace }), which continues the farrier's open visit to horse or starts a new one.
export function useStartVisit () {
  const store = useStore()
  const navigate = useNavigate()
  const runCommand = useCommand()
  const { clock } = useServices()
  // A second tap can arrive before the first visit is stored.
  const isStartingRef = useRef(false)

  return async function openVisit (horse, { replace = false } = {}) {
    if (isStartingRef.current) return
    const currentVisit = selectOwnOpenVisit(store.getState(), horse.id, clock.now())
    if (currentVisit) return navigate(buildVisitPath(currentVisit), { replace })

    isStartingRef.current = true
    const { isDone, result: visit } = await runCommand(startVisit(horse))
    isStartingRef.current = false
    if (isDone) navigate(buildVisitPath(visit), { replace, state: { isNewVisit: true } })
  }
}
