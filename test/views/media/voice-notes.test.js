import { screen } from '@testing-library/react-native'

import { selectTranscript } from '#core/records/selectors.js'
import { pullTranscripts } from '#core/sync/commands.js'
import { MAX_AUDIO_DURATION_MS } from '#shared/limits.js'

import { AUDIO_FIELDS, buildStoredMedia } from '../../support/media-fixtures.js'
import { buildTranscript } from '../../support/record-builders.js'
import { fillField, flushUpdates, press } from '../../support/render-app.js'
import { renderMediaApp } from './render-media-app.js'

describe('recorder', () => {
  async function recordUntil (timeMs) {
    const app = await renderMediaApp({ isOnline: false })
    await press('Voice')
    await flushUpdates(() => app.services.audioRecorder.advanceTo(timeMs))
    return app
  }

  test('saves a voice note offline as "Transcription pending"', async () => {
    await recordUntil(42000)

    await press('Save')

    expect(await screen.findByRole('button', { name: 'Voice note · 0:42' })).toHaveTextContent(/Transcription pending/)
  })

  test('pauses', async () => {
    const { services } = await recordUntil(1000)

    await press('Pause')

    expect(services.audioRecorder.pause).toHaveBeenCalledTimes(1)
  })

  test('resumes after a pause', async () => {
    const { services } = await recordUntil(1000)
    await press('Pause')

    await press('Resume')

    expect(services.audioRecorder.resume).toHaveBeenCalledTimes(1)
  })

  test('saves by itself at 10 minutes', async () => {
    const app = await recordUntil(MAX_AUDIO_DURATION_MS)

    expect(app.listMedia()).toMatchObject([{ kind: 'audio', durationMs: MAX_AUDIO_DURATION_MS }])
  })

  test('saves when the app is left', async () => {
    const app = await recordUntil(20000)

    await flushUpdates(() => app.services.appState.set({ isForeground: false }))

    expect(app.listMedia()).toMatchObject([{ durationMs: 20000 }])
  })

  test('saves once when a call both interrupts the recorder and hides the app', async () => {
    const app = await recordUntil(20000)

    await flushUpdates(() => {
      app.services.audioRecorder.interrupt()
      app.services.appState.set({ isForeground: false })
    })

    expect(app.listMedia()).toMatchObject([{ durationMs: 20000 }])
  })

  test('keeps recording when the question on closing is declined', async () => {
    const { services } = await recordUntil(5000)

    await press('Close')
    await press('Keep it')

    expect(services.audioRecorder.stop).not.toHaveBeenCalled()
  })

  test('keeps no file when the recording is discarded', async () => {
    const app = await recordUntil(5000)

    await press('Close')
    await press('Discard')

    expect(app.services.audioRecorder.stop).toHaveBeenCalledTimes(1)
    expect(app.services.files.contents.size).toBe(0)
  })

  test('offers another try when the microphone does not start', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    const { services } = await renderMediaApp()
    services.audioRecorder.start.mockRejectedValueOnce(new Error('Microphone in use'))
    await press('Voice')

    await press('Try again')

    expect(await screen.findByText('● Recording')).toBeOnTheScreen()
  })

  test('links to the settings when the microphone is denied', async () => {
    const { services } = await renderMediaApp({ denied: ['microphone'] })

    await press('Voice')
    await press('Open settings')

    expect(services.permissions.openSettings).toHaveBeenCalled()
  })
})

describe('voice note on a visit', () => {
  const voiceNote = buildStoredMedia(AUDIO_FIELDS)

  function renderWithTranscript (fields, options) {
    return renderMediaApp({ media: [voiceNote], records: { transcripts: [buildTranscript(fields)] }, ...options })
  }

  test('plays in place', async () => {
    await renderWithTranscript()

    await press('Play voice note')

    expect(screen.getByTestId('player').props.isPaused).toBe(false)
  })

  test('shows a pending transcript’s text when it arrives', async () => {
    const { server } = await renderWithTranscript({ status: 'pending', text: '' })

    server.putRecord('transcripts', buildTranscript({ text: 'Toe crack.' }))

    expect(await screen.findByDisplayValue('Toe crack.')).toBeOnTheScreen()
  })

  test('saves an edit beside the server’s text', async () => {
    const app = await renderWithTranscript({ text: 'Mild thrash.' })

    await fillField('Transcript', 'Mild thrush.')

    expect(app.select(selectTranscript, 'horse-1', 'media-1'))
      .toMatchObject({ text: 'Mild thrash.', editedText: 'Mild thrush.', edited: true })
  })

  test('keeps the edit when a late transcription arrives', async () => {
    const app = await renderWithTranscript({ status: 'failed', text: '' })
    await fillField('Transcript', 'My own words.')

    app.server.putRecord('transcripts', buildTranscript({ text: 'Late text.' }))
    await flushUpdates(() => app.dispatch(pullTranscripts()))

    expect(app.select(selectTranscript, 'horse-1', 'media-1').text).toBe('Late text.')
    expect(screen.getByLabelText('Transcript')).toHaveDisplayValue('My own words.')
  })

  test('asks the server to try a failed transcription again', async () => {
    const retryTranscription = jest.fn()
    await renderWithTranscript({ status: 'failed', text: '' }, { functionHandlers: { retryTranscription } })

    await press('Try again')

    expect(retryTranscription).toHaveBeenCalledWith({ mediaId: 'media-1' })
  })
})
