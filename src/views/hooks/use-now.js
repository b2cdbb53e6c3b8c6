import { useEffect, useReducer } from 'react'

import { SECOND_MS } from '#shared/limits.js'

import { useServices } from './use-services.js'

// Returns clock.now(), refreshed every intervalMs and when the app returns to the foreground.
export function useNow (intervalMs = 30 * SECOND_MS) {
  const { clock, appState } = useServices()
  const [now, refreshNow] = useReducer(() => clock.now(), null, () => clock.now())

  useEffect(() => {
    const timer = setInterval(refreshNow, intervalMs)
    const unsubscribe = appState.subscribe(refreshNow)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [appState, intervalMs])

  return now
}
