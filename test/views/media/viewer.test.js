import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { getAnimatedStyle } from 'react-native-reanimated'

import { selectPreferences } from '#core/preferences/selectors.js'

import { buildStoredMedia, getLocalUri, VIDEO_FIELDS } from '../../support/media-fixtures.js'
import { DEFAULT_TIME } from '../../support/record-builders.js'
import { flushUpdates, press } from '../../support/render-app.js'
import { renderMediaApp, VISIT_PATH } from './render-media-app.js'

const photo = buildStoredMedia()
const olderPhoto = buildStoredMedia({ id: 'media-0', capturedAt: DEFAULT_TIME - 1 })
const video = buildStoredMedia(VIDEO_FIELDS)

const openViewer = (media, options) => renderMediaApp({ path: `${VISIT_PATH}/media/media-1`, media, ...options })
const getPlayerProps = () => screen.getByTestId('player').props
const hasOriginal = ({ services }, media) => services.files.contents.has(getLocalUri(services, media))

describe('viewer', () => {
  test('downloads only the original that is open', async () => {
    const app = await openViewer([photo, olderPhoto])

    expect([hasOriginal(app, photo), hasOriginal(app, olderPhoto)]).toEqual([true, false])
  })

  test('downloads the original when the signal returns', async () => {
    const app = await openViewer([photo], { isOnline: false })
    await screen.findByText('The original needs signal to download.')

    await flushUpdates(() => app.services.network.set({ isOnline: true }))

    expect(hasOriginal(app, photo)).toBe(true)
  })

  test('says that it is downloading before the first byte arrives', async () => {
    const holdDownloads = ({ mediaStore }) => jest.spyOn(mediaStore, 'getUrl').mockReturnValue(new Promise(() => {}))

    await openViewer([video], { setUp: holdDownloads })

    expect(screen.getByText('Downloading · 0%')).toBeOnTheScreen()
  })

  test('zooms into a photo by a pinch', async () => {
    await openViewer([photo])
    const picture = screen.getByTestId('zoomable-picture')
    await flushUpdates(() => fireEvent(picture, 'layout', { nativeEvent: { layout: { width: 400, height: 300 } } }))
    const events = [1, 1, 2].map((scale) => ({ scale, focalX: 200, focalY: 150 }))

    await flushUpdates(() => fireGestureHandler(getByGestureTestId('pinch-media-1'), events))

    await waitFor(() => expect(getAnimatedStyle(picture).transform).toContainEqual({ scale: 2 }))
  })

  test('says when the original is still on another phone', async () => {
    await openViewer([buildStoredMedia({ uploadState: 'pending' })])

    expect(await screen.findByText('Still uploading from the phone that recorded it.')).toBeOnTheScreen()
  })

  test('shows the whole hash in the details', async () => {
    await openViewer([photo])

    await press(/Backed up/)

    expect(screen.getByText(photo.sha256)).toBeOnTheScreen()
  })

  test('shows a library item as "Added from library"', async () => {
    await openViewer([buildStoredMedia({ captureSource: 'library' })])

    expect(await screen.findByText(/Added from library/)).toBeOnTheScreen()
  })

  test('sets a label later', async () => {
    const app = await openViewer([photo])

    await press('Label')
    await press('Left hind', 'radio')

    expect(app.listMedia()).toMatchObject([{ hoofPosition: 'LH' }])
  })

  test('deletes the open item', async () => {
    const app = await openViewer([photo, olderPhoto])

    await press('Delete')

    expect(app.listMedia()).toMatchObject([{ id: 'media-0' }])
  })

  test('undoes a deletion', async () => {
    const app = await openViewer([photo])
    await press('Delete')

    await press('Undo')

    expect(app.listMedia()).toMatchObject([{ id: 'media-1' }])
  })

  test('sends the original under the horse’s name', async () => {
    const { services } = await openViewer([photo])

    await press('Share')
    await press(/Send the file/)

    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      uri: getLocalUri(services, photo), fileName: 'Bramble_2027-01-12.jpg', contentType: 'image/jpeg'
    })
  })

  test('offers no changes to another farrier’s photo', async () => {
    const ownership = { ownerId: 'user-2', horseOwnerId: 'user-1' }
    await openViewer([buildStoredMedia(ownership)], { visit: ownership })

    await screen.findByRole('button', { name: 'Share' })

    expect(screen.queryAllByRole('button', { name: /Mark up|Label|Delete/ })).toEqual([])
  })
})

describe('player', () => {
  test('steps by the video’s own frame rate', async () => {
    const app = await openViewer([video])

    await press('Next frame')

    expect(app.listSeekTimes()).toEqual([20])
  })

  test('loops when asked', async () => {
    await openViewer([video])

    await press('Loop', 'switch')

    expect(getPlayerProps().isLooping).toBe(true)
  })

  test('plays from the start after it has ended', async () => {
    const app = await openViewer([video])
    await press('Play')
    await flushUpdates(() => fireEvent(screen.getByTestId('player'), 'end'))

    await press('Play')

    expect(app.listSeekTimes()).toEqual([0])
    expect(getPlayerProps().isPaused).toBe(false)
  })

  test('pauses when the app is left', async () => {
    const { services } = await openViewer([video])
    await press('Play')

    await flushUpdates(() => services.appState.set({ isForeground: false }))

    expect(getPlayerProps().isPaused).toBe(true)
  })

  test('explains a video that will not play', async () => {
    await openViewer([video])

    await flushUpdates(() => fireEvent(screen.getByTestId('player'), 'error', new Error('Unsupported codec')))

    expect(screen.getByRole('alert')).toHaveTextContent(/won’t play on this phone/)
  })
})

describe('storage', () => {
  const storeOriginal = (services) => services.files.contents.set(getLocalUri(services, photo), Buffer.alloc(2e6))

  test('removes backed-up originals after confirmation', async () => {
    const app = await renderMediaApp({ path: '/settings/storage', media: [photo], setUp: storeOriginal })

    await press('Free up space')
    await press('Remove from this phone')

    expect(await screen.findByText('2 MB freed')).toBeOnTheScreen()
    expect(hasOriginal(app, photo)).toBe(false)
  })

  test('keeps videos for Wi-Fi when switched on', async () => {
    const app = await renderMediaApp({ path: '/settings/storage' })

    await press('Upload videos on Wi-Fi only', 'switch')

    expect(app.select(selectPreferences).uploadVideosOnWifiOnly).toBe(true)
  })
})
