import { signOut } from '#core/auth/commands.js'
import { getMediaKey } from '#shared/media-files.js'

import { createFlags } from '../../support/memory-services.js'
import { createServer, holdResponse, PRACTICE, runPendingWork, startPhone, startTwoPhones, useFakeTime }
  from '../../support/phones.js'
import { buildMedia } from '../../support/record-builders.js'

useFakeTime()

const photos = Array.from({ length: 45 }, (_, index) => buildMedia({ id: `media-${index}` }))

function startNewPhone ({ media = photos, storedMedia = media, isWifi = true } = {}) {
  const server = createServer({ ...PRACTICE, media })
  for (const item of storedMedia) {
    for (const variant of ['thumbnail', 'original']) server.putObject(getMediaKey(item, variant), item.id)
  }
  return startPhone({ server, network: createFlags({ isOnline: true, isWifi }) })
}

async function joinWifi (phone) {
  phone.services.network.set({ isWifi: true })
  await runPendingWork()
}

const listFileUris = (phone) => [...phone.services.files.contents.keys()].sort()
const listThumbnailUris = (phone, media) => media.map((item) => phone.getFileUri(item, 'thumbnail')).sort()

test('a new phone downloads every thumbnail and no original', async () => {
  const phone = await startNewPhone()

  expect(listFileUris(phone)).toEqual(listThumbnailUris(phone, photos))
})

test('downloads the thumbnail of a photo that another phone takes later', async () => {
  const [phone, otherPhone] = await startTwoPhones()
  const photo = await otherPhone.capture()

  await phone.sync()

  expect(listFileUris(phone)).toEqual(listThumbnailUris(phone, [photo]))
})

test('downloads nothing on mobile data', async () => {
  expect(listFileUris(await startNewPhone({ isWifi: false }))).toEqual([])
})

test('carries on after a restart, with the thumbnails of every earlier pull', async () => {
  const firstLaunch = await startNewPhone({ isWifi: false })
  const latePhoto = await (await startPhone({ server: firstLaunch.server })).capture({ id: 'late-photo' })
  await firstLaunch.sync()
  const phone = await firstLaunch.restart()

  await joinWifi(phone)

  expect(listFileUris(phone)).toEqual(listThumbnailUris(phone, [...photos, latePhoto]))
})

test('leaves the last of the free space to captures', async () => {
  const phone = await startNewPhone({ isWifi: false })
  phone.services.files.freeSpace = 1e9

  await joinWifi(phone)

  expect(listFileUris(phone)).toEqual([])
})

test('skips deleted media', async () => {
  expect(listFileUris(await startNewPhone({ media: [buildMedia({ deletedAt: 1 })] }))).toEqual([])
})

test('is not held back by thumbnails that the server lacks', async () => {
  const storedMedia = photos.slice(-5)

  const phone = await startNewPhone({ storedMedia })

  expect(listFileUris(phone)).toEqual(listThumbnailUris(phone, storedMedia))
})

test('retries failed downloads after the next pull', async () => {
  const phone = await startNewPhone({ isWifi: false })
  const download = jest.spyOn(phone.services.files, 'download').mockRejectedValue(new Error('Connection lost'))
  await joinWifi(phone)
  download.mockRestore()

  await phone.sync()

  expect(listFileUris(phone)).toEqual(listThumbnailUris(phone, photos))
})

test('aborts its download at sign-out', async () => {
  const phone = await startNewPhone({ media: [buildMedia()], isWifi: false })
  holdResponse(phone.services.files, 'download')
  await joinWifi(phone)

  await phone.run(signOut())

  expect(phone.services.files.download.mock.calls[0][2].signal.aborted).toBe(true)
})
