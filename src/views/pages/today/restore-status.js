import CloudDownload from 'lucide-react-native/icons/cloud-download'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { syncNow } from '#core/sync/commands.js'
import { selectHasPullFailed, selectIsOnline, selectIsRestored, selectRestoreProgress } from '#core/sync/selectors.js'
import { formatCount } from '#shared/format-count.js'
import { Banner } from '#views/components/banner.js'
import { ProgressBar } from '#views/components/progress-bar.js'

// Renders until a new phone has fetched every record once.
export function RestoreStatus () {
  const dispatch = useDispatch()
  const isRestored = useSelector(selectIsRestored)
  const isOnline = useSelector(selectIsOnline)
  const hasPullFailed = useSelector(selectHasPullFailed)
  const progress = useSelector(selectRestoreProgress)

  if (isRestored) return null
  if (!isOnline) return <Banner tone='info' icon={CloudDownload}>Your records download when you have signal.</Banner>
  if (hasPullFailed && !progress) {
    return (
      <Banner tone='error' actionLabel='Try again' onAction={() => dispatch(syncNow())}>
        Your records didn’t finish downloading. They are safe in your account.
      </Banner>
    )
  }

  return (
    <View>
      <Banner tone='info' icon={CloudDownload}>
        Restoring your records…{progress?.recordCount > 0 && ` ${formatCount(progress.recordCount, 'record')} so far.`}
      </Banner>
      <ProgressBar label='Restoring your records' height={4} progress={progress?.fraction} />
    </View>
  )
}
