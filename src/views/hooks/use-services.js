import { useContext } from 'react'

import { ServicesContext } from '#views/contexts/services-context.js'

export function useServices () {
  return useContext(ServicesContext)
}
