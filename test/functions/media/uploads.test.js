import { DAY_MS } from '#shared/limits.js'

import { HORSE } from '../../rules/support/sample-documents.js'
import { setUpBackend } from '../support/backend.js'
import { setUpMediaFixture } from '../support/media-fixture.js'
import { listKeys } from '../support/object-stores.js'

const backend = setUpBackend()
const phone = setUpMediaFixture(backend)

describe('the media record', () => {
  test('is marked done and verified once its original is stored', async () => {
    const photo = await phone.uploadMedia('photo')

    expect(await backend.readDocument('media', photo.id))
      .toMatchObject({ uploadState: 'done', remoteKey: photo.key, verifiedAt: expect.any(Number) })
  })

  test('gets a new syncedAt, so that phones pull the change', async () => {
    const photo = await phone.uploadMedia('photo', { syncedAt: new Date(0) })

    expect((await backend.readDocument('media', photo.id)).syncedAt.toMillis()).toBeGreaterThan(0)
  })

  test('stays pending when only its thumbnail is stored', async () => {
    const photo = await phone.createMedia('photo')

    await phone.openMediaStore().put(await phone.writeFile('small'), photo.thumbnailKey)

    expect(await backend.readDocument('media', photo.id))
      .toMatchObject({ uploadState: 'pending', thumbnailKey: photo.thumbnailKey, verifiedAt: null })
  })

  test('stays pending when the bytes do not match its hash', async () => {
    const photo = await phone.createMedia('photo')

    await expect(phone.openMediaStore().put(await phone.writeFile('other'), photo.key)).rejects.toThrow()

    expect(await backend.readDocument('media', photo.id)).toMatchObject({ uploadState: 'pending', remoteKey: null })
  })
})

describe('put', () => {
  test('cannot replace a stored thumbnail', async () => {
    const photo = await phone.createMedia('photo')

    await phone.openMediaStore().put(await phone.writeFile('first'), photo.thumbnailKey)
    await phone.openMediaStore().put(await phone.writeFile('second'), photo.thumbnailKey)

    expect(String(await phone.download(photo.thumbnailKey))).toBe('first')
  })

  test('stores the file of a soft-deleted record, for Restore', async () => {
    const photo = await phone.uploadMedia('photo', { deletedAt: 1 })

    expect(String(await phone.download(photo.key))).toBe('photo')
  })

  test('refuses a file whose size differs from its record', async () => {
    const photo = await phone.createMedia('photo', { byteSize: 6 })

    await expect(phone.openMediaStore().put(photo.uri, photo.key)).rejects.toMatchObject({ code: 'data-loss' })
  })

  test('refuses a thumbnail over 2 MB', async () => {
    const photo = await phone.createMedia('photo')
    const uri = await phone.writeFile(Buffer.alloc(2 * 1024 ** 2 + 1))

    await expect(phone.openMediaStore().put(uri, photo.thumbnailKey)).rejects.toThrow('A thumbnail can be up to 2 MB.')
  })

  test('refuses a file without a record', async () => {
    await expect(phone.openMediaStore().put(await phone.writeFile('photo'), 'owner/missing/original'))
      .rejects.toMatchObject({ code: 'not-found' })
  })

  test('refuses media on a horse that is no longer shared', async () => {
    await backend.writeDocument('horses', { ...HORSE, id: 'horse', ownerId: 'formerTeammate' })

    await expect(phone.uploadMedia('photo')).rejects.toMatchObject({ code: 'permission-denied' })
  })
})

describe.each(['createUpload', 'completeUpload', 'getDownloadUrl', 'removeMedia'])('%s', (name) => {
  const call = (key, user) => backend.call(name, { key, byteSize: 5 }, user)

  test('refuses a signed-out caller', async () => {
    await expect(call((await phone.uploadMedia('photo')).key)).rejects.toMatchObject({ code: 'unauthenticated' })
  })

  test('refuses a stranger', async () => {
    const photo = await phone.uploadMedia('photo')

    await expect(call(photo.key, await backend.createUser())).rejects.toMatchObject({ code: 'permission-denied' })
  })

  test('refuses the owner once the user document is gone', async () => {
    const photo = await phone.uploadMedia('photo')
    await backend.firestore.doc('users/owner').delete()

    await expect(call(photo.key, phone.owner)).rejects.toMatchObject({ code: 'permission-denied' })
  })

  test('refuses a key under another owner', async () => {
    const photo = await phone.uploadMedia('photo')

    await expect(call(`other/${photo.id}/original`, phone.owner)).rejects.toMatchObject({ code: 'permission-denied' })
  })

  test('refuses a malformed key', () => (
    expect(call('owner/../original', phone.owner)).rejects.toMatchObject({ code: 'invalid-argument' })
  ))
})

describe('another farrier', () => {
  test('in the media’s team gets a download URL', async () => {
    const photo = await phone.uploadMedia('photo', { teamId: 'team' })
    const teammate = await backend.createUser({ teamId: 'team' })

    expect((await fetch(await phone.openMediaStore(teammate).getUrl(photo.key))).status).toBe(200)
  })

  test('who owns the horse gets a download URL', async () => {
    const horseOwner = await backend.createUser()
    const photo = await phone.uploadMedia('photo', { horseOwnerId: horseOwner.id })

    expect((await fetch(await phone.openMediaStore(horseOwner).getUrl(photo.key))).status).toBe(200)
  })

  test('in the media’s team cannot upload it', async () => {
    const photo = await phone.createMedia('photo', { teamId: 'team' })
    const teammate = await backend.createUser({ teamId: 'team' })

    await expect(phone.openMediaStore(teammate).put(photo.uri, photo.key))
      .rejects.toMatchObject({ code: 'permission-denied' })
  })
})

test('getUrl says that an unverified file is still uploading', async () => {
  const photo = await phone.createMedia('photo')

  await expect(phone.openMediaStore().getUrl(photo.key)).rejects.toThrow('This file is still uploading.')
})

test('media deleted during its upload leaves no file after the purge', async () => {
  const photo = await phone.createMedia('photo')
  const controller = new AbortController()
  async function upload (...uploadArguments) {
    await phone.files.upload(...uploadArguments)
    await backend.firestore.doc(`media/${photo.id}`).update({ deletedAt: Date.now(), syncedAt: new Date() })
    controller.abort()
  }
  const mediaStore = phone.openMediaStore(phone.owner, { upload })
  await expect(mediaStore.put(photo.uri, photo.key, { signal: controller.signal })).rejects.toThrow('Upload aborted')
  backend.clock.advance(31 * DAY_MS)

  await backend.functions.purgeDeletedRecords.run()

  expect(await listKeys(backend.objectStore)).toEqual([])
})
