import { FAKE_TRANSCRIPT_TEXT } from '../../../dev/functions/fake-transcriber.js'
import { setUpBackend } from '../support/backend.js'
import { captureLogs } from '../support/capture-logs.js'
import { AUDIO_FIELDS, setUpMediaFixture } from '../support/media-fixture.js'

const backend = setUpBackend()
const phone = setUpMediaFixture(backend)
const getLogText = captureLogs()

let voiceNote, reference, creationEvent, transcribe

const readTranscript = () => backend.readDocument('transcripts', voiceNote.id)
const deliverEvent = (event) => backend.functions.transcribeAudio.run(event)
const retryTranscription = (user = phone.owner) => backend.call('retryTranscription', { mediaId: voiceNote.id }, user)

// Resolves the event that Firestore would send for the write that writeTranscript makes.
async function captureEvent (writeTranscript) {
  const before = await reference.get()
  await writeTranscript()
  return { params: { mediaId: voiceNote.id }, data: { before, after: await reference.get() } }
}

async function failTranscription () {
  transcribe.mockRejectedValueOnce(new Error('Transcription request failed: statusCode=500'))
  await deliverEvent(creationEvent)
}

beforeEach(async () => {
  transcribe = jest.spyOn(backend.transcriber, 'transcribe')
  voiceNote = await phone.createMedia('audio', { ...AUDIO_FIELDS, teamId: 'team' })
  reference = backend.firestore.doc(`transcripts/${voiceNote.id}`)
  creationEvent = await captureEvent(() => phone.openMediaStore().put(voiceNote.uri, voiceNote.key))
})

test('a verified voice note gets a pending transcript that its team can read', async () => {
  expect(await readTranscript()).toMatchObject({
    status: 'pending', ownerId: 'owner', visitId: 'visit', horseId: 'horse', horseOwnerId: 'owner', teamId: 'team'
  })
})

test('a verified photo gets no transcript', async () => {
  const photo = await phone.uploadMedia('photo')

  expect(await backend.readDocument('transcripts', photo.id)).toBeNull()
})

test('a pending transcript becomes done with the transcriber’s text', async () => {
  await deliverEvent(creationEvent)

  expect(await readTranscript()).toMatchObject({ status: 'done', text: FAKE_TRANSCRIPT_TEXT })
})

test('the prompt holds the trade’s words and the horse’s name', async () => {
  await deliverEvent(creationEvent)

  expect(transcribe)
    .toHaveBeenCalledWith(voiceNote.key, { prompt: expect.stringMatching(/seedy toe.*sulcus.*Bramble/) })
})

test('a transcriber error marks the transcript failed and is logged', async () => {
  await failTranscription()

  expect(await readTranscript()).toMatchObject({ status: 'failed', text: null })
  expect(getLogText()).toContain('statusCode=500')
})

test('retryTranscription transcribes a failed transcript again', async () => {
  await failTranscription()

  await deliverEvent(await captureEvent(retryTranscription))

  expect(await readTranscript()).toMatchObject({ status: 'done', text: FAKE_TRANSCRIPT_TEXT })
})

test('retryTranscription leaves a finished transcript alone', async () => {
  await deliverEvent(creationEvent)

  await retryTranscription()

  expect(await readTranscript()).toMatchObject({ status: 'done' })
})

test('retryTranscription refuses a teammate', async () => {
  await expect(retryTranscription(await backend.createUser({ teamId: 'team' })))
    .rejects.toMatchObject({ code: 'permission-denied' })
})

test('a late transcription keeps the farrier’s edit', async () => {
  transcribe.mockImplementationOnce(async () => {
    await reference.update({ editedText: 'My words', edited: true })
    return 'Late words'
  })

  await deliverEvent(creationEvent)

  expect(await readTranscript()).toMatchObject({ text: 'Late words', editedText: 'My words', edited: true })
})

test('a repeated event changes nothing', async () => {
  await deliverEvent(creationEvent)
  await reference.update({ editedText: 'My words', edited: true })
  const expectedTranscript = await readTranscript()

  await deliverEvent(creationEvent)

  expect(await readTranscript()).toEqual(expectedTranscript)
})

test('a repeated completeUpload keeps the farrier’s edit', async () => {
  await reference.update({ editedText: 'My words', edited: true })

  await backend.call('completeUpload', { key: voiceNote.key }, phone.owner)

  expect(await readTranscript()).toMatchObject({ editedText: 'My words', edited: true })
})

test('a late failure does not undo a finished transcript', async () => {
  transcribe.mockImplementationOnce(async () => {
    await deliverEvent(creationEvent)
    throw new Error('Transcription timed out')
  })

  await deliverEvent(creationEvent)

  expect(await readTranscript()).toMatchObject({ status: 'done' })
})

test('an edit of a pending transcript starts no second transcription', async () => {
  await deliverEvent(await captureEvent(() => reference.update({ editedText: 'My words', edited: true })))

  expect(transcribe).not.toHaveBeenCalled()
})

test('a transcript that is purged meanwhile is not recreated', async () => {
  transcribe.mockImplementationOnce(async () => {
    await reference.delete()
    return 'Late words'
  })

  await deliverEvent(creationEvent)

  expect(await readTranscript()).toBeNull()
})
