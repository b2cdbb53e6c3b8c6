import { fireEvent, screen } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { DAY_MS } from '#shared/limits.js'

import { buildStoredMedia } from '../../support/media-fixtures.js'
import { buildVisit, DEFAULT_TIME } from '../../support/record-builders.js'
import { flushUpdates, press } from '../../support/render-app.js'
import { renderMediaApp, VISIT_PATH } from './render-media-app.js'

const CAMERA_PATH = `${VISIT_PATH}/camera`

const openCamera = (options) => renderMediaApp({ path: CAMERA_PATH, ...options })
const openVideoCamera = (options) => renderMediaApp({ path: `${CAMERA_PATH}?mode=video`, ...options })
const getCameraProps = () => screen.getByTestId('camera').props

async function recordVideo () {
  await press('Start recording')
  await press('Stop recording')
}

test('takes unlabelled photos in a row', async () => {
  const app = await openCamera()

  await press('Take photo')
  await press('Take photo')

  expect(app.listMedia()).toMatchObject([{ hoofPosition: null, hoofView: null }, { hoofPosition: null }])
})

test('labels a photo with the chosen hoof and view', async () => {
  const app = await openCamera()

  await press('Right hind', 'radio')
  await press('Sole', 'radio')
  await press('Take photo')

  expect(app.listMedia()).toMatchObject([{ hoofPosition: 'RH', hoofView: 'solar' }])
})

test('overlays the latest earlier photo of the same hoof and view', async () => {
  const earlierVisits = [84, 42, 7].map((dayCount) => (
    buildVisit({ id: `visit-${dayCount}`, startedAt: DEFAULT_TIME - dayCount * DAY_MS, hasMedia: true })
  ))
  const media = ['lateral', 'lateral', 'solar'].map((hoofView, index) => (
    buildStoredMedia({ id: `photo-${index}`, visitId: earlierVisits[index].id, hoofPosition: 'LF', hoofView })
  ))
  await openCamera({ media, records: { visits: [buildVisit(), ...earlierVisits] } })

  await press('Left fore', 'radio')
  await press('Side', 'radio')

  expect(await screen.findByText('Overlay: 1 Dec')).toBeOnTheScreen()
})

test('switches the torch on', async () => {
  await openCamera()

  await press('Torch', 'switch')

  expect(getCameraProps().isTorchOn).toBe(true)
})

test('zooms in by a tap', async () => {
  await openCamera()

  await press('Zoom 1×')

  expect(getCameraProps().zoom).toBe(2)
})

test.each([
  ['zooms in by a pinch', 2.5, 2.5],
  ['stops a pinch at the camera’s highest zoom', 10, 4],
  ['stops a pinch at 1×', 0.5, 1]
])('%s', async (_, scale, expectedZoom) => {
  await openCamera()

  await flushUpdates(() => fireGestureHandler(getByGestureTestId('zoom'), [{ scale: 1 }, { scale: 1 }, { scale }]))

  expect(getCameraProps().zoom).toBe(expectedZoom)
})

test('focuses where the picture is tapped', async () => {
  const { focusCamera } = await openCamera()

  await flushUpdates(() => fireGestureHandler(getByGestureTestId('focus'), [{ x: 120, y: 80 }]))

  expect(focusCamera).toHaveBeenCalledWith({ x: 120, y: 80 })
})

test('records video without sound by default', async () => {
  const app = await openVideoCamera()

  await recordVideo()

  expect(app.listMedia()).toMatchObject([{ kind: 'video', hasAudio: false, frameRate: 60, durationMs: 5000 }])
})

test('records sound once it is switched on', async () => {
  const app = await openVideoCamera()

  await press('Record sound', 'switch')
  await recordVideo()

  expect(app.listMedia()).toMatchObject([{ hasAudio: true }])
})

test('leaves sound off when the microphone is denied', async () => {
  await openVideoCamera({ denied: ['microphone'] })

  await press('Record sound', 'switch')

  expect(screen.getByText(/isn’t allowed to use the microphone/)).toBeOnTheScreen()
  expect(getCameraProps().hasAudio).toBe(false)
})

test('puts the camera in slow motion', async () => {
  await openVideoCamera()

  await press('Slow motion', 'radio')

  expect(getCameraProps().mode).toBe('slowMotion')
})

test('saves the video when the app is left during a recording', async () => {
  const app = await openVideoCamera()
  await press('Start recording')

  await flushUpdates(() => app.services.appState.set({ isForeground: false }))

  expect(app.listMedia()).toMatchObject([{ kind: 'video' }])
})

test('saves the video when the camera is closed during a recording', async () => {
  const app = await openVideoCamera()
  await press('Start recording')

  await press('Close')

  expect(app.listMedia()).toMatchObject([{ kind: 'video' }])
})

test('blocks the shutter once the phone is full', async () => {
  const app = await openCamera()
  app.services.files.freeSpace = 10e6

  await press('Take photo')

  expect(screen.getByText(/It needs 40 MB more space/)).toBeOnTheScreen()
  expect(app.listMedia()).toEqual([])
})

test('offers to save a photo again after a failed write', async () => {
  const app = await openCamera()
  const database = app.services.openDatabase('clinch-user-1')
  database.writeError = new Error('Disk full')
  await press('Take photo')
  database.writeError = null

  await press('Try again')

  expect(app.listMedia()).toHaveLength(1)
})

test('restarts a camera that has failed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
  await openCamera()
  await flushUpdates(() => fireEvent(screen.getByTestId('camera'), 'error', new Error('Camera in use')))

  await press('Try again')

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled()
})

test('still adds from the library when the camera is denied', async () => {
  const pickPhoto = (services) => {
    const uri = services.files.getTemporaryUri('picked')
    services.files.contents.set(uri, Buffer.from('800x600'))
    services.libraryPicker = { pick: async () => [{ uri, fileName: 'hoof.jpg', contentType: 'image/jpeg' }] }
  }
  const app = await renderMediaApp({ denied: ['camera'], setUp: pickPhoto })

  await press('Library')

  expect(app.listMedia()).toMatchObject([{ captureSource: 'library' }])
})
