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
import { RestoreProgress } from '#views/components/restore-progress.js'
import { SectionedList } from '#views/components/sectioned-list.js'
import { Text } from '#views/components/text.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { buildPath, PATHS } from '#views/paths.js'

import { QueueRow } from './queue-row.js'

// The PDF and media export covers visits only; clients and horses are in the full export.
function getExportPath (entries) {
  const hasVisits = entries.some((entry) => entry.visitId !== null)
  return hasVisits ? buildPath(PATHS.exportVisits, {}, { scope: 'unsent' }) : PATHS.exportAll
}

const renderRow = ({ row, hasDivider }) => <QueueRow entry={row} hasDivider={hasDivider} />

export function SyncPage () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const entries = useSelector(selectQueueItems)
  const isOnline = useSelector(selectIsOnline)
  const isRestored = useSelector(selectIsRestored)
  const hasPullFailed = useSelector(selectHasPullFailed)

  const failedEntries = entries.filter((entry) => entry.refusal !== null)
  const sections = [
    { label: 'Failed', rows: failedEntries },
    { label: 'To send', rows: entries.filter((entry) => entry.refusal === null) }
  ]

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
          onPress={() => navigate(getExportPath(failedEntries))}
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
        ? <EmptyState hasPagePadding icon={CloudCheck} title='All backed up' message='Everything has been sent.' />
        : <SectionedList sections={sections} renderRow={renderRow} ListHeaderComponent={header} />}
    </PageLayout>
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.lg }
})
