import { useEffect, useReducer } from 'react'

import { SECOND_MS } from '#shared/limits.js'

import { useIsTopPage } from './use-is-top-page.js'
import { useServices } from './use-services.js'

// Returns clock.now(), refreshed every intervalMs and when the app or the page comes to the front. A covered page does
// not tick, so that it cannot delay typing on the page above it.
export function useNow (intervalMs = 30 * SECOND_MS) {
  const { clock, appState } = useServices()
  const isTopPage = useIsTopPage()
  const [now, refreshNow] = useReducer(() => clock.now(), null, () => clock.now())

  useEffect(() => {
    if (!isTopPage) return
    const timer = setInterval(refreshNow, intervalMs)
    const unsubscribe = appState.subscribe(refreshNow)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [appState, intervalMs, isTopPage])

  return now
}
