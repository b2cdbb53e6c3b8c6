import { generatePDF } from 'react-native-html-to-pdf'
import Share from 'react-native-share'
import { subscribe, zip as zipDirectory } from 'react-native-zip-archive'

import * as files from '#services/native/files.js'
import { createPdf } from '#services/native/pdf.js'
import { shareSheet } from '#services/native/share-sheet.js'
import { zip } from '#services/native/zip.js'

import { exists, removeAllFiles, writeFile } from './support/fake-fs.js'

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/fake-fs.js'))
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }))
jest.mock('react-native-share', () => ({ open: jest.fn() }))
jest.mock('react-native-zip-archive', () => ({ BEST_SPEED: 1, subscribe: jest.fn(), zip: jest.fn() }))

beforeEach(() => {
  for (const mock of [generatePDF, Share.open, zipDirectory]) mock.mockReset()
})
afterEach(removeAllFiles)

describe('pdf', () => {
  const report = { html: '<p>Visit</p>', paperSize: 'A4' }

  test('prints A4 at 595 by 842 points', async () => {
    generatePDF.mockResolvedValue({ filePath: '/report.pdf' })

    expect(await createPdf().create(report)).toEqual({ uri: 'file:///report.pdf' })
    expect(generatePDF.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 })
  })

  test('rejects an unknown paper size', async () => {
    await expect(createPdf().create({ ...report, paperSize: 'A5' })).rejects.toThrow('paperSize=A5')
  })

  test('starts a conversion only after the previous one has settled', async () => {
    const pdf = createPdf()
    const events = []
    generatePDF.mockImplementation(async () => {
      events.push('start')
      await new Promise(setImmediate)
      events.push('fail')
      throw new Error('PDF conversion timed out')
    })

    await Promise.allSettled([pdf.create(report), pdf.create(report)])

    expect(events).toEqual(['start', 'fail', 'start', 'fail'])
  })
})

describe('zip', () => {
  const directoryUri = files.getTemporaryUri('entries')
  const zipUri = files.getTemporaryUri('export/media.zip')
  const subscription = { remove: jest.fn() }

  beforeEach(() => {
    subscription.remove.mockClear()
    subscribe.mockReturnValue(subscription)
  })

  test('removes an existing archive first', async () => {
    await files.writeText(zipUri, 'old archive')
    zipDirectory.mockImplementation((directoryPath, zipPath) => exists(zipPath))

    await zip.create(directoryUri, zipUri)

    expect(await zipDirectory.mock.results[0].value).toBe(false)
  })

  test('leaves no partial archive or listener after a failure', async () => {
    zipDirectory.mockImplementation(async (directoryPath, zipPath) => {
      await writeFile(zipPath, 'partial')
      throw new Error('No space left')
    })

    await expect(zip.create(directoryUri, zipUri)).rejects.toThrow('No space left')
    expect(await files.exists(zipUri)).toBe(false)
    expect(subscription.remove).toHaveBeenCalledTimes(1)
  })
})

describe('shareSheet', () => {
  const file = { uri: files.getUri('media/1.jpg'), fileName: 'Chloé LF.jpg', contentType: 'image/jpeg' }

  test('shares a copy under the given name', async () => {
    await files.writeText(file.uri, 'photo')

    await shareSheet.shareFile(file)

    const [{ url }] = Share.open.mock.lastCall
    expect(decodeURIComponent(url)).toMatch(/\/Caches\/.*\/Chloé LF\.jpg$/)
    expect(await files.readText(url)).toBe('photo')
  })

  test('shares a temporary file that already has the name without copying it', async () => {
    const uri = files.getTemporaryUri(`export/${file.fileName}`)
    await files.writeText(uri, 'photo')

    await shareSheet.shareFile({ ...file, uri })

    expect(Share.open.mock.lastCall[0].url).toBe(uri)
  })

  test('copies a file from outside the temporary directory even if it has the name', async () => {
    await files.writeText(file.uri, 'photo')

    await shareSheet.shareFile({ ...file, fileName: '1.jpg' })

    expect(Share.open.mock.lastCall[0].url).toBe(files.getTemporaryUri('shared/1.jpg'))
  })

  test('removes the previous copy', async () => {
    await files.writeText(file.uri, 'photo')

    await shareSheet.shareFile(file)
    await shareSheet.shareFile({ ...file, fileName: 'second.jpg' })

    expect(await files.exists(Share.open.mock.calls[0][0].url)).toBe(false)
  })

  test('opens no sheet for a missing file', async () => {
    await expect(shareSheet.shareFile(file)).rejects.toMatchObject({ code: 'ENOENT' })
    expect(Share.open).not.toHaveBeenCalled()
  })

  test('resolves when the sheet is dismissed', async () => {
    Share.open.mockImplementation(async ({ failOnCancel = true }) => {
      if (failOnCancel) throw new Error('User did not share')
    })

    await expect(shareSheet.shareLink({ url: 'https://example.com', message: 'Visit' })).resolves.toBeUndefined()
  })
})
