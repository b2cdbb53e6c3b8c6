import { exportPdf, exportZip } from '#core/export/commands.js'
import { selectExportEntries } from '#core/export/selectors.js'

import { createExportServices, listTemporaryUris, storeMediaFiles } from '../../support/export-services.js'
import {
  buildAuditEntry, buildClient, buildHorse, buildMedia, buildTranscript, buildVisit
} from '../../support/record-builders.js'
import { closeStores, startStore } from '../../support/test-store.js'

const PHOTO = buildMedia({ hoofPosition: 'LF', hoofView: 'lateral' })
const VOICE_NOTE = buildMedia({ id: 'voice-1', kind: 'audio', captureSource: 'microphone', contentType: 'audio/mp4' })

afterEach(closeStores)

// The phone is offline, and holds the files of localMedia.
async function startExports ({ media = [PHOTO], localMedia = media, serviceOverrides, ...records } = {}) {
  const services = await createExportServices({
    isOnline: false,
    records: { clients: [buildClient()], horses: [buildHorse()], visits: [buildVisit()], media, ...records },
    ...serviceOverrides
  })
  storeMediaFiles(services, localMedia)
  const { dispatch, select } = await startStore(services)

  async function runExport (createCommand, options) {
    const entries = select(selectExportEntries, { type: 'horse', horseId: 'horse-1' })
    const defaults = { entries, includeNotes: true, signal: new AbortController().signal, onProgress: () => {} }
    const result = await dispatch(createCommand({ ...defaults, ...options }))
    return { ...result, text: result.file && String(services.files.contents.get(result.file.uri)) }
  }

  return { services, runExport }
}

describe('exportZip', () => {
  test('names an original by horse, date, hoof and view, and lists its hash', async () => {
    const { runExport } = await startExports()

    expect(JSON.parse((await runExport(exportZip)).text)).toEqual({
      'Bramble_2027-01-12_LF_side_photo.jpg': 'user-1/media-1/original',
      SHA256SUMS: `${PHOTO.sha256}  Bramble_2027-01-12_LF_side_photo.jpg\n`
    })
  })

  test('keeps two photos of the same view apart', async () => {
    const { runExport } = await startExports({ media: [PHOTO, { ...PHOTO, id: 'media-2' }] })

    expect(JSON.parse((await runExport(exportZip)).text))
      .toMatchObject({ 'Bramble_2027-01-12_LF_side_photo_2.jpg': 'user-1/media-2/original' })
  })

  test('gives a horse named ../a/b plain file names', async () => {
    const { runExport } = await startExports({ horses: [buildHorse({ name: '../a/b' })] })

    const { file, text } = await runExport(exportZip)

    expect([file.fileName, ...Object.keys(JSON.parse(text))])
      .toEqual(['a-b_2027-01-12.zip', 'a-b_2027-01-12_LF_side_photo.jpg', 'SHA256SUMS'])
  })

  test('leaves voice notes out when notes are off', async () => {
    const { runExport } = await startExports({ media: [PHOTO, VOICE_NOTE] })

    expect((await runExport(exportZip, { includeNotes: false })).text).not.toContain('voice')
  })

  test('reports an original that cannot be downloaded, in the result and in the zip', async () => {
    const { runExport } = await startExports({ media: [PHOTO, VOICE_NOTE], localMedia: [PHOTO] })

    const { missingItems, text } = await runExport(exportZip)

    expect(missingItems).toEqual([{ id: 'voice-1', title: 'Voice note', detail: 'Bramble · 12 Jan 2027' }])
    expect(JSON.parse(text)['MISSING.txt']).toContain('Bramble · 12 Jan 2027 · Voice note')
  })

  test('refuses visits that have no media', async () => {
    const { runExport } = await startExports({ media: [] })

    await expect(runExport(exportZip)).rejects.toThrow('There is nothing to export')
  })

  test('refuses to start without space for the zip', async () => {
    const { services, runExport } = await startExports()
    services.files.freeSpace = PHOTO.byteSize

    await expect(runExport(exportZip)).rejects.toThrow('There isn’t enough space')
  })

  test('leaves no temporary file but the zip', async () => {
    const { services, runExport } = await startExports()

    const { file } = await runExport(exportZip)

    expect(listTemporaryUris(services)).toEqual([file.uri])
  })

  test('leaves no temporary file when it is cancelled', async () => {
    const { services, runExport } = await startExports()
    const controller = new AbortController()
    const onProgress = ({ label }) => label === 'Making the zip' && controller.abort()

    await expect(runExport(exportZip, { signal: controller.signal, onProgress }))
      .rejects.toMatchObject({ name: 'AbortError' })
    expect(listTemporaryUris(services)).toEqual([])
  })
})

describe('exportPdf', () => {
  const NOTED_RECORDS = {
    visits: [buildVisit({ notes: 'Owner was rude' })],
    media: [VOICE_NOTE],
    transcripts: [buildTranscript({ id: 'voice-1', text: 'Spoken remark' })],
    auditEntries: [buildAuditEntry({ oldValue: 'Earlier wording' })]
  }

  test('embeds each thumbnail', async () => {
    const { runExport } = await startExports()

    expect((await runExport(exportPdf)).text).toContain(`data:image/jpeg;base64,${btoa('user-1/media-1/thumbnail')}`)
  })

  test.each([['GB', 'A4'], ['US', 'Letter'], [null, 'A4']])('prints in region %s on %s', async (region, paperSize) => {
    const { services, runExport } = await startExports({ serviceOverrides: { device: { getRegion: () => region } } })

    await runExport(exportPdf)

    expect(services.pdf.paperSizes).toEqual([paperSize])
  })

  test.each([true, false])('includeHistory=%s decides whether the edit history is shown', async (includeHistory) => {
    const { runExport } = await startExports(NOTED_RECORDS)

    expect((await runExport(exportPdf, { includeHistory })).text.includes('Earlier wording')).toBe(includeHistory)
  })

  test('withholds notes, transcripts and edit history when notes are off', async () => {
    const { runExport } = await startExports(NOTED_RECORDS)

    expect((await runExport(exportPdf, { includeNotes: false, includeHistory: true })).text)
      .not.toMatch(/Owner was rude|Spoken remark|Earlier wording/)
  })

  test('never holds contact details or handling notes', async () => {
    const { runExport } = await startExports({
      clients: [buildClient({ phone: '07700 900123', email: 'sarah@example.com' })],
      horses: [buildHorse({ handlingNotes: 'Kicks behind' })]
    })

    expect((await runExport(exportPdf)).text).not.toMatch(/07700 900123|sarah@example|Kicks behind/)
  })

  test('keeps the local date of a visit at 23:30 in UTC−8', async () => {
    const visit = buildVisit({ startedAt: Date.parse('2026-12-01T23:30-08:00'), utcOffsetMinutes: -480 })
    const { runExport } = await startExports({ visits: [visit] })

    expect((await runExport(exportPdf)).text).toMatch(/Tue 1 Dec 2026.*Started 23:30/)
  })

  test('refuses more than 1,000 pictures, and names the count', async () => {
    const media = Array.from({ length: 1001 }, (_, index) => buildMedia({ id: `media-${index}` }))
    const { runExport } = await startExports({ media, localMedia: [] })

    await expect(runExport(exportPdf)).rejects.toThrow('A PDF can hold 1,000 pictures, and this has 1,001 pictures.')
  })
})
