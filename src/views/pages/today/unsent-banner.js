import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectOldestUnsentTime } from '#core/sync/selectors.js'
import { formatCount } from '#shared/format-count.js'
import { DAY_MS } from '#shared/limits.js'
import { Banner } from '#views/components/banner.js'
import { useNow } from '#views/hooks/use-now.js'
import { PATHS } from '#views/paths.js'

// Renders once some work has been unsent for a day.
export function UnsentBanner () {
  const navigate = useNavigate()
  const now = useNow()
  const oldestUnsentTime = useSelector(selectOldestUnsentTime)
  const dayCount = Math.floor((now - (oldestUnsentTime ?? now)) / DAY_MS)
  if (dayCount < 1) return null

  return (
    <Banner icon={CloudUpload} actionLabel='View' onAction={() => navigate(PATHS.sync)}>
      Some work hasn’t been sent for {formatCount(dayCount, 'day')}. It’s only on this phone.
    </Banner>
  )
}
