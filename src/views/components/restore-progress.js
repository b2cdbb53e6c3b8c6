import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { syncNow } from '#core/sync/commands.js'
import { selectHasPullFailed, selectIsOnline, selectIsSyncing, selectRestoreProgress } from '#core/sync/selectors.js'
import { formatCount } from '#shared/format-count.js'
import { SPACING } from '#styles/spacing.js'

import { Banner } from './banner.js'
import { OfflineBanner } from './offline-banner.js'
import { ProgressBar } from './progress-bar.js'
import { Text } from './text.js'

// How far a new phone's first sync has got, or why it has stopped.
export function RestoreProgress () {
  const dispatch = useDispatch()
  const progress = useSelector(selectRestoreProgress)
  const isOnline = useSelector(selectIsOnline)
  const hasStopped = useSelector((state) => selectHasPullFailed(state) && !selectIsSyncing(state))

  if (!isOnline) return <OfflineBanner isInset>No signal. The rest will arrive when it’s back.</OfflineBanner>
  if (hasStopped) {
    return (
      <Banner tone='error' isInset actionLabel='Try again' onAction={() => dispatch(syncNow())}>
        The download stopped. Your records are safe in your backup.
      </Banner>
    )
  }

  return (
    <View style={styles.progress}>
      <ProgressBar label='Fetching your records' progress={progress?.fraction} />
      <Text variant='mono' color='textSecondary'>
        {progress?.recordCount ? `${formatCount(progress.recordCount, 'record')} so far` : 'Starting…'}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.md }
})
