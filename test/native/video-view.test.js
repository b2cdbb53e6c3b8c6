import { render, screen } from '@testing-library/react-native'
import { createRef } from 'react'

import { SEEK_TIMEOUT_MS, VideoView } from '#services/native/video-view.js'

jest.mock('react-native-video', () => 'Video')

const ref = createRef()

let player

function renderVideo (props) {
  render(<VideoView ref={ref} uri='file:///walk.mp4' isPaused {...props} />, { createNodeMock: () => player })
  return screen.root.props
}

beforeEach(() => {
  jest.useFakeTimers()
  player = { seek: jest.fn(async () => {}), getCurrentPosition: jest.fn(async () => 1.5) }
})

test('reports the time in milliseconds', async () => {
  renderVideo()

  expect(await ref.current.getTime()).toBe(1500)
})

test('resolves a seek when the player reports it', async () => {
  const video = renderVideo()
  const seeking = ref.current.seek(2500)

  video.onSeek()

  await expect(seeking).resolves.toBeUndefined()
  expect(player.seek).toHaveBeenCalledWith(2.5)
})

test('resolves a seek that the player never reports', async () => {
  renderVideo()
  const seeking = ref.current.seek(0)

  jest.advanceTimersByTime(SEEK_TIMEOUT_MS)

  await expect(seeking).resolves.toBeUndefined()
})

test('rejects a seek that the player refuses', async () => {
  player.seek.mockRejectedValue(new Error('Specified time is not a number'))
  renderVideo()

  await expect(ref.current.seek(NaN)).rejects.toThrow('not a number')
})

test.each([
  ['iOS', { localizedDescription: 'Cannot Open' }],
  ['Android', { errorString: 'Cannot Open' }]
])('names the cause of a playback error on %s', (platform, error) => {
  const onError = jest.fn()

  renderVideo({ onError }).onError({ error })

  expect(onError).toHaveBeenCalledWith(new Error('Playback failed: uri=file:///walk.mp4, cause=Cannot Open'))
})

test('reports no end while looping', () => {
  const onEnd = jest.fn()

  renderVideo({ isLooping: true, onEnd }).onEnd()

  expect(onEnd).not.toHaveBeenCalled()
})
