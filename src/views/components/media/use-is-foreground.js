import { useEffect, useState } from 'react'

import { useServices } from '#views/hooks/use-services.js'

export function useIsForeground () {
  const { appState } = useServices()
  const [isForeground, setIsForeground] = useState(true)

  useEffect(() => appState.subscribe((state) => setIsForeground(state.isForeground)), [appState])

  return isForeground
}
