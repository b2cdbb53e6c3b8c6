import { Timestamp } from 'firebase-admin/firestore'

import { DAY_MS } from '#shared/limits.js'

import { purgeRecords } from '../../functions/deletion/purge-records.js'
import { listKeys } from '../functions/support/object-stores.js'
import { restartApp } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { findSamplePhoto, getButton } from './support/media.js'
import { listLocalFiles, readLocalDatabase } from './support/teams.js'

const RECENTLY_DELETED_PATH = '/settings/recently-deleted'

test('purge: a visit deleted 31 days ago leaves the server and the phone', async ({ account, admin, openDevice }) => {
  const { user } = account
  const horse = account.addHorse(account.addClient(), { name: 'Biscuit' })
  const visit = account.addVisit(horse, { notes: 'Outside heel still low', deletedAt: Date.now() })
  const photo = account.addMedia(visit, findSamplePhoto('lateral'), { deletedAt: Date.now() })
  const page = await openDevice(account, { path: RECENTLY_DELETED_PATH })
  await expect(getButton(page, 'Restore Visit to Biscuit')).toBeVisible()
  await expect.poll(() => listLocalFiles(page, user)).toHaveLength(1)

  // Advancing the purge's clock instead would take the deleted records of tests that run alongside.
  const syncedAt = Timestamp.fromMillis(Date.now() - 31 * DAY_MS)
  for (const path of [`visits/${visit.id}`, `media/${photo.id}`]) await admin.firestore.doc(path).update({ syncedAt })
  await purgeRecords({ ...admin, clock: Date })
  await restartApp(page, RECENTLY_DELETED_PATH)

  await expect(page.getByText('Nothing deleted')).toBeVisible()
  expect(await readLocalDatabase(page, user)).not.toContain('Outside heel still low')
  expect(await listLocalFiles(page, user)).toEqual([])
  expect(await listKeys(admin.objectStore, `${user.id}/`)).toEqual([])
})
