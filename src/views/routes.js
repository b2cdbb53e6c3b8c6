// The route table. A route with isTab is the root page of a tab; every other page is pushed over the tabs.

import { AccountPage } from '#views/pages/account/account-page.js'
import { AnnotatePage } from '#views/pages/annotate/annotate-page.js'
import { CameraPage } from '#views/pages/camera/camera-page.js'
import { ClientDetailPage } from '#views/pages/client-detail/client-detail-page.js'
import { ClientFormPage } from '#views/pages/client-form/client-form-page.js'
import { ClientsPage } from '#views/pages/clients/clients-page.js'
import { ComparePage } from '#views/pages/compare/compare-page.js'
import { ConditionsPage } from '#views/pages/conditions/conditions-page.js'
import { DeleteDataPage } from '#views/pages/delete-data/delete-data-page.js'
import { ExportAllPage } from '#views/pages/export-all/export-all-page.js'
import { ExportPage } from '#views/pages/export/export-page.js'
import { HoofHistoryPage } from '#views/pages/hoof-history/hoof-history-page.js'
import { HorseDetailPage } from '#views/pages/horse-detail/horse-detail-page.js'
import { HorseFormPage } from '#views/pages/horse-form/horse-form-page.js'
import { ImportPage } from '#views/pages/import/import-page.js'
import { MediaViewerPage } from '#views/pages/media-viewer/media-viewer-page.js'
import { PickHorsePage } from '#views/pages/pick-horse/pick-horse-page.js'
import { RecentlyDeletedPage } from '#views/pages/recently-deleted/recently-deleted-page.js'
import { RecorderPage } from '#views/pages/recorder/recorder-page.js'
import { SearchPage } from '#views/pages/search/search-page.js'
import { SettingsPage } from '#views/pages/settings/settings-page.js'
import { ShareCreatePage } from '#views/pages/share-create/share-create-page.js'
import { SharesPage } from '#views/pages/shares/shares-page.js'
import { StoragePage } from '#views/pages/storage/storage-page.js'
import { SyncPage } from '#views/pages/sync/sync-page.js'
import { TeamHorsesPage } from '#views/pages/team-horses/team-horses-page.js'
import { TeamPage } from '#views/pages/team/team-page.js'
import { TodayPage } from '#views/pages/today/today-page.js'
import { VisitHistoryPage } from '#views/pages/visit-history/visit-history-page.js'
import { VisitHoofPage } from '#views/pages/visit-hoof/visit-hoof-page.js'
import { VisitPage } from '#views/pages/visit/visit-page.js'
import { PATHS } from '#views/paths.js'

export const ROUTES = [
  { path: PATHS.today, Page: TodayPage, isTab: true },
  { path: PATHS.clients, Page: ClientsPage, isTab: true },
  { path: PATHS.search, Page: SearchPage, isTab: true },
  { path: PATHS.settings, Page: SettingsPage, isTab: true },
  { path: PATHS.pickHorse, Page: PickHorsePage },
  { path: PATHS.newClient, Page: ClientFormPage },
  { path: PATHS.client, Page: ClientDetailPage },
  { path: PATHS.editClient, Page: ClientFormPage },
  { path: PATHS.newHorse, Page: HorseFormPage },
  { path: PATHS.horse, Page: HorseDetailPage },
  { path: PATHS.editHorse, Page: HorseFormPage },
  { path: PATHS.hoofHistory, Page: HoofHistoryPage },
  { path: PATHS.compareVideos, Page: ComparePage },
  { path: PATHS.createShare, Page: ShareCreatePage },
  { path: PATHS.visit, Page: VisitPage },
  { path: PATHS.visitHoof, Page: VisitHoofPage },
  { path: PATHS.visitHistory, Page: VisitHistoryPage },
  { path: PATHS.camera, Page: CameraPage },
  { path: PATHS.recordVoiceNote, Page: RecorderPage },
  { path: PATHS.media, Page: MediaViewerPage },
  { path: PATHS.annotate, Page: AnnotatePage },
  { path: PATHS.sync, Page: SyncPage },
  { path: PATHS.account, Page: AccountPage },
  { path: PATHS.conditions, Page: ConditionsPage },
  { path: PATHS.storage, Page: StoragePage },
  { path: PATHS.shares, Page: SharesPage },
  { path: PATHS.exportVisits, Page: ExportPage },
  { path: PATHS.exportAll, Page: ExportAllPage },
  { path: PATHS.importClients, Page: ImportPage },
  { path: PATHS.team, Page: TeamPage },
  { path: PATHS.teamHorses, Page: TeamHorsesPage },
  { path: PATHS.recentlyDeleted, Page: RecentlyDeletedPage },
  { path: PATHS.deleteData, Page: DeleteDataPage }
]
