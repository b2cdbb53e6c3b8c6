import { useSelector } from 'react-redux'

import { getLastVisitTime } from '#core/clients/client-entries.js'
import { describeLastVisitDate } from '#core/clients/last-visit-text.js'
import { selectHorseSummaries } from '#core/records/selectors.js'
import { getCalendarDate } from '#shared/local-time.js'
import { useServices } from '#views/hooks/use-services.js'

import { ListRow } from './list-row.js'

// A ListRow whose detail is the date of the latest visit to any of horses.
export function LastVisitRow ({ horses, today, ...rowProps }) {
  const { clock } = useServices()
  const time = useSelector((state) => getLastVisitTime(horses, selectHorseSummaries(state)))
  const date = time === null ? null : getCalendarDate(time, clock.getUtcOffsetMinutes())

  return <ListRow detail={describeLastVisitDate(date, today)} {...rowProps} />
}
