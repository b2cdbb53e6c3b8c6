import { getCalendarDate } from '#shared/local-time.js'

import { useNow } from './use-now.js'
import { useServices } from './use-services.js'

// Returns the phone's calendar date as 'YYYY-MM-DD'.
export function useToday () {
  const { clock } = useServices()
  return getCalendarDate(useNow(), clock.getUtcOffsetMinutes())
}
