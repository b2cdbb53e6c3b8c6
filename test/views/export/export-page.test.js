import { screen } from '@testing-library/react-native'

import { pushRecords } from '#core/sync/commands.js'
import { startVisit } from '#core/visits/commands.js'

import { createExportServices, listTemporaryUris, storeMediaFiles } from '../../support/export-services.js'
import { buildClient, buildHorse, buildMedia, buildVisit } from '../../support/record-builders.js'
import { findHeading, flushUpdates, press, renderApp } from '../../support/render-app.js'

const PHOTO = buildMedia({ hoofPosition: 'LF', hoofView: 'solar' })
const FORMER_VISIT = buildVisit({ id: 'visit-2', clientId: 'client-2', startedAt: Date.parse('2027-01-04T09:00Z') })

// The phone is offline, and holds the files of localMedia.
async function renderExport ({ query = '?horseId=horse-1', media = [PHOTO], localMedia = media } = {}) {
  const services = await createExportServices({
    isOnline: false,
    records: {
      clients: [buildClient(), buildClient({ id: 'client-2', name: 'Tom Ashby' })],
      horses: [buildHorse()],
      visits: [buildVisit(), FORMER_VISIT],
      media
    },
    shareSheet: { shareFile: jest.fn() }
  })
  storeMediaFiles(services, localMedia)
  await renderApp({ path: `/settings/export${query}`, services })
  return services
}

async function chooseDate (fieldLabel, dayName) {
  await press(new RegExp(`^${fieldLabel}:`))
  await press(dayName)
}

test('hands the PDF to the share sheet without signal', async () => {
  const { shareSheet } = await renderExport()

  await press('Export PDF')

  await findHeading('Your file is ready')
  expect(shareSheet.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Bramble_2027-01-12.pdf', contentType: 'application/pdf' })
  )
})

test('prints the received time of a visit that was sent since the last pull', async () => {
  const services = await createExportServices({
    records: { clients: [buildClient()], horses: [buildHorse()] }, shareSheet: { shareFile: jest.fn() }
  })
  const { dispatch } = await renderApp({ path: '/settings', services })
  await flushUpdates(async () => {
    const { id } = await dispatch(startVisit(buildHorse()))
    await dispatch(pushRecords([{ collection: 'visits', id }]))
  })

  await press(/^Export a PDF/)
  await press(/^Horse:/)
  await press(/^Bramble/, 'radio')
  await press('Export PDF')

  await findHeading('Your file is ready')
  const [{ uri }] = services.shareSheet.shareFile.mock.lastCall
  expect(String(services.files.contents.get(uri))).toContain('<dt>Received</dt><dd>12 Jan 2027')
})

test('starts a former owner’s visit unticked', async () => {
  await renderExport()

  expect(await screen.findByRole('checkbox', { name: /Tom Ashby, Former owner/ })).not.toBeChecked()
})

test('names the clients of the ticked visits', async () => {
  await renderExport()

  await press(/Former owner/, 'checkbox')

  expect(screen.getByText('Holds the records of Sarah Whitlock and Tom Ashby')).toBeOnTheScreen()
})

test('narrows a date range to one client', async () => {
  await renderExport({ query: '' })
  await press('Dates', 'radio')

  await press('Client: All clients')
  await press('Tom Ashby', 'radio')

  expect(screen.getByText('Holds the records of Tom Ashby')).toBeOnTheScreen()
})

test('says that an empty range has nothing to export', async () => {
  await renderExport({ query: '' })
  await press('Dates', 'radio')

  await chooseDate('To', /\b2 January 2027/)

  expect(screen.getByText(/There is nothing to export/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled()
})

test('refuses an end date before the start date', async () => {
  await renderExport({ query: '' })
  await press('Dates', 'radio')
  await press(/^To:/)
  await press('Previous month')

  await press(/\b1 December 2026/)

  expect(screen.getByText('The end date is before the start date.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled()
})

describe('an original that cannot be downloaded', () => {
  async function exportIncompleteZip () {
    const video = buildMedia({ id: 'media-2', kind: 'video' })
    const services = await renderExport({ media: [PHOTO, video], localMedia: [PHOTO] })
    await press('Zip', 'radio')
    await press('Export zip')
    await findHeading('Couldn’t get 1 file')
    return services
  }

  test('is named before anything is sent', async () => {
    const { shareSheet } = await exportIncompleteZip()

    expect(screen.getByText('Video')).toBeOnTheScreen()
    expect(shareSheet.shareFile).not.toHaveBeenCalled()
  })

  test('can be left out', async () => {
    const { shareSheet } = await exportIncompleteZip()

    await press('Send without them')

    expect(shareSheet.shareFile).toHaveBeenCalledTimes(1)
  })
})

test('Cancel returns to the form, sends nothing and leaves no file', async () => {
  const services = await renderExport()
  const createPdf = services.pdf.create
  let finishPrinting
  const printing = new Promise((resolve) => { finishPrinting = resolve })
  services.pdf.create = (options) => printing.then(() => createPdf(options))
  await press('Export PDF')
  await screen.findByRole('progressbar', { name: 'Laying out pages' })

  await press('Cancel')
  await flushUpdates(finishPrinting)

  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeOnTheScreen()
  expect(services.shareSheet.shareFile).not.toHaveBeenCalled()
  expect(listTemporaryUris(services)).toEqual([])
})

test('removes the file when the screen is left', async () => {
  const services = await renderExport()
  await press('Export PDF')
  await findHeading('Your file is ready')
  expect(listTemporaryUris(services)).toHaveLength(1)

  await flushUpdates(() => screen.unmount())

  expect(listTemporaryUris(services)).toEqual([])
})

test('can be tried again after a failure', async () => {
  const services = await renderExport()
  services.files.freeSpace = 0
  await press('Zip', 'radio')
  await press('Export zip')
  await screen.findByText(/There isn’t enough space/)
  services.files.freeSpace = Infinity

  await press('Try again')

  expect(await findHeading('Your file is ready')).toBeOnTheScreen()
})
