import Trash from 'lucide-react-native/icons/trash-2'
import { StyleSheet } from 'react-native'

import { restoreDeletedItem } from '#core/deletion/commands.js'
import { PAGE_PADDING } from '#styles/spacing.js'
import { Banner } from '#views/components/banner.js'
import { EmptyState } from '#views/components/empty-state.js'
import { OfflineBanner } from '#views/components/offline-banner.js'
import { PageList } from '#views/components/page-list.js'
import { SectionLabel } from '#views/components/section-label.js'
import { SkeletonRows } from '#views/components/skeleton-rows.js'
import { Text } from '#views/components/text.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useNow } from '#views/hooks/use-now.js'
import { useToast } from '#views/hooks/use-toast.js'
import { PageLayout } from '#views/layouts/page-layout.js'

import { DeletedItemRow } from './deleted-item-row.js'
import { useDeletedItems } from './use-deleted-items.js'

export function RecentlyDeletedPage () {
  const runCommand = useCommand()
  const showToast = useToast()
  const now = useNow()
  const { items, hasFailed, reload } = useDeletedItems()

  async function restore (item) {
    const { isDone } = await runCommand(restoreDeletedItem(item))
    if (isDone) showToast({ message: `${item.title} restored` })
    await reload()
  }

  const banner = (
    <>
      <OfflineBanner>No signal. A restore is saved on this phone, and must be sent within the 30 days.</OfflineBanner>
      {hasFailed && (
        <Banner tone='error' actionLabel='Try again' onAction={reload}>
          Deleted photos, videos and voice notes couldn’t be listed. They are still kept.
        </Banner>
      )}
    </>
  )

  const header = (
    <>
      <Text color='textSecondary' style={styles.introduction}>
        What you delete is kept for 30 days, then removed for good.
      </Text>
      <SectionLabel label='Deleted' detail={items?.length} />
    </>
  )

  return (
    <PageLayout title='Recently deleted' banner={banner} isScrollable={false}>
      {items?.length === 0
        ? (
          <EmptyState
            icon={Trash}
            title='Nothing deleted'
            message='Clients, horses, visits and media that you delete wait here for 30 days.'
            style={styles.empty}
          />
          )
        : (
          <PageList
            data={items ?? []}
            extraData={now}
            keyExtractor={({ record }) => record.id}
            getItemType={({ collection }) => collection}
            renderItem={({ item }) => <DeletedItemRow item={item} now={now} onRestore={restore} />}
            ListHeaderComponent={header}
            ListEmptyComponent={SkeletonRows}
          />
          )}
    </PageLayout>
  )
}

const styles = StyleSheet.create({
  introduction: { marginTop: PAGE_PADDING },
  empty: { padding: 2 * PAGE_PADDING }
})
