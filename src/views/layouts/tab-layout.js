import { OfflineBanner } from '#views/components/offline-banner.js'
import { SyncBadge } from '#views/components/sync-badge.js'

import { PageHeader } from './page-header.js'
import { Screen } from './screen.js'
import { TabBar } from './tab-bar.js'

export function TabLayout ({ title, headerRight = <SyncBadge />, banner, ...screenProps }) {
  return (
    <Screen
      header={<PageHeader title={title} headerRight={headerRight} />}
      banner={<><OfflineBanner />{banner}</>}
      tabBar={<TabBar />}
      {...screenProps}
    />
  )
}
