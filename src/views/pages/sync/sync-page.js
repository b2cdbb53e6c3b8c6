import CloudCheck from 'lucide-react-native/icons/cloud-check'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Share from 'lucide-react-native/icons/share'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { syncNow } from '#core/sync/commands.js'
import { selectHasPullFailed, selectIsOnline, selectIsRestored, selectQueueItems } from '#core/sync/selectors.js'
import { SPACING } from '#styles/spacing.js'
import { Banner } from '#views/components/banner.js'
import { Button } from '#views/components/button.js'
import { EmptyState } from '#views/components/empty-state.js'
import { OfflineBanner } from '#views/components/offline-banner.js'
import { PageList } from '#views/components/page-list.js'
import { RestoreProgress } from '#views/components/restore-progress.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Text } from '#views/components/text.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { buildPath, PATHS } from '#views/paths.js'

import { QueueRow } from './queue-row.js'

function buildSection (label, entries) {
  return entries.length === 0 ? [] : [{ id: label, label, entryCount: entries.length }, ...entries]
}

export function SyncPage () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const entries = useSelector(selectQueueItems)
  const isOnline = useSelector(selectIsOnline)
  const isRestored = useSelector(selectIsRestored)
  const hasPullFailed = useSelector(selectHasPullFailed)

  const failedEntries = entries.filter((entry) => entry.refusal !== null)
  const items = [
    ...buildSection('Failed', failedEntries),
    ...buildSection('To send', entries.filter((entry) => entry.refusal === null))
  ]

  function renderItem ({ item, index }) {
    if (item.label) return <SectionLabel label={item.label} detail={item.entryCount} isAboveRows />
    return <QueueRow entry={item} hasDivider={Boolean(items[index + 1]?.collection)} />
  }

  const banner = isOnline && hasPullFailed && isRestored
    ? <Banner>Clinch can’t reach your backup just now, and will keep trying.</Banner>
    : <OfflineBanner />

  const footer = (
    <>
      {failedEntries.length > 0 && (
        <Button
          variant='secondary'
          label='Export unsent work'
          icon={Share}
          onPress={() => navigate(buildPath(PATHS.exportVisits, {}, { scope: 'unsent' }))}
        />
      )}
      <Button
        variant={entries.length > 0 ? 'primary' : 'secondary'}
        size='large'
        label={entries.length > 0 ? 'Try now' : 'Check for changes'}
        icon={RefreshCw}
        isDisabled={!isOnline}
        onPress={() => dispatch(syncNow())}
      />
    </>
  )

  const header = (
    <View style={styles.header}>
      {!isRestored && <RestoreProgress />}
      <Text color='textSecondary'>
        {entries.length > 0
          ? 'These are safe on this phone. Clinch keeps trying to send them while it’s open.'
          : 'Your records are being fetched from your backup.'}
      </Text>
    </View>
  )

  return (
    <PageLayout title='Backup' isScrollable={false} banner={banner} footer={footer}>
      {entries.length === 0 && isRestored
        ? <EmptyState icon={CloudCheck} title='All backed up' message='Every record and photo has been sent.' />
        : (
          <PageList
            data={items}
            keyExtractor={(item) => item.id}
            getItemType={(item) => item.label ? 'label' : 'entry'}
            renderItem={renderItem}
            ListHeaderComponent={header}
          />
          )}
    </PageLayout>
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.lg }
})
