import Trash from 'lucide-react-native/icons/trash'

import { restoreDeletedItem } from '#core/deletion/commands.js'
import { Banner } from '#views/components/banner.js'
import { EmptyState } from '#views/components/empty-state.js'
import { OfflineBanner } from '#views/components/offline-banner.js'
import { useCommand } from '#views/hooks/use-command.js'
import { PageLayout } from '#views/layouts/page-layout.js'

import { DeletedList } from './deleted-list.js'
import { useDeletedItems } from './use-deleted-items.js'

export function RecentlyDeletedPage () {
  const runCommand = useCommand()
  const { items, hasFailed, reload } = useDeletedItems()

  async function restore (item) {
    await runCommand(restoreDeletedItem(item), { successMessage: `${item.title} restored` })
    await reload()
  }

  const banner = (
    <>
      <OfflineBanner>No signal. You can restore now, but find signal before the days run out.</OfflineBanner>
      {hasFailed && (
        <Banner tone='error' actionLabel='Try again' onAction={reload}>
          Deleted photos, videos and voice notes couldn’t be listed. They are still kept.
        </Banner>
      )}
    </>
  )

  const isEmpty = items?.length === 0

  return (
    <PageLayout title='Recently deleted' banner={banner} isScrollable={isEmpty}>
      {isEmpty && (
        <EmptyState
          icon={Trash}
          title='Nothing deleted'
          message='Clients, horses, visits and media that you delete wait here for 30 days.'
        />
      )}
      {!isEmpty && <DeletedList items={items} onRestore={restore} />}
    </PageLayout>
  )
}
