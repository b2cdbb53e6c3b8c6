import { screen } from '@testing-library/react-native'

import { MINUTE_MS } from '#shared/limits.js'

import { buildStoredMedia, getLocalUri, ORIGINAL_BYTES, VIDEO_FIELDS } from '../../support/media-fixtures.js'
import { DEFAULT_TIME } from '../../support/record-builders.js'
import { findHeading, flushUpdates, press } from '../../support/render-app.js'
import { renderMediaApp } from './render-media-app.js'

const videos = [0, 1, 2].map((index) => (
  buildStoredMedia({ ...VIDEO_FIELDS, id: `video-${index}`, capturedAt: DEFAULT_TIME + index * MINUTE_MS })
))

const openCompare = (media, options) => renderMediaApp({ path: '/horses/horse-1/compare', media, ...options })
const listPlayerProps = () => screen.getAllByTestId('player').map((player) => player.props)

test('asks for another video when the horse has one', async () => {
  await openCompare([videos[0]])

  expect(await findHeading('One more video needed')).toBeOnTheScreen()
})

test('plays the two ticked videos, the earlier first', async () => {
  const { services } = await openCompare(videos)

  await press(/At 09:02/, 'checkbox')
  await press(/At 09:00/, 'checkbox')
  await press('Compare')

  expect(listPlayerProps().map(({ uri }) => uri))
    .toEqual([getLocalUri(services, videos[0]), getLocalUri(services, videos[2])])
})

test('gives both players the chosen speed', async () => {
  await openCompare(videos.slice(0, 2))

  await press('0.5×', 'radio')

  expect(listPlayerProps()).toMatchObject([{ rate: 0.5 }, { rate: 0.5 }])
})

test('nudges one video by one of its frames', async () => {
  const app = await openCompare(videos.slice(0, 2))

  await press('Later video: one frame on')

  expect(app.listSeekTimes()).toEqual([0, 20])
})

test('holds Play until the second video has downloaded', async () => {
  const storeFirstVideo = (services) => services.files.contents.set(getLocalUri(services, videos[0]), ORIGINAL_BYTES)
  const { services } = await openCompare(videos.slice(0, 2), { isOnline: false, setUp: storeFirstVideo })
  expect(await screen.findByRole('button', { name: 'Play' })).toBeDisabled()

  await flushUpdates(() => services.network.set({ isOnline: true }))

  expect(screen.getByRole('button', { name: 'Play' })).toBeEnabled()
})
