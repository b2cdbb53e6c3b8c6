import { screen } from '@testing-library/react-native'

import { selectClients, selectHorses } from '#core/records/selectors.js'

import { buildClient } from '../../support/record-builders.js'
import { press, renderApp } from '../../support/render-app.js'

async function openPreview (lines, options) {
  const documentPicker = {
    async pick () {
      const uri = app.services.files.getTemporaryUri('list.csv')
      await app.services.files.writeText(uri, lines.join('\n'))
      return { uri, fileName: 'list.csv' }
    }
  }
  const app = await renderApp({ path: '/settings/import', isOnline: false, documentPicker, ...options })
  await press('Choose a file')
  return app
}

const listNames = (records) => records.map(({ name }) => name).sort()

test('stores nothing before the farrier confirms', async () => {
  const { select } = await openPreview(['Owner,Horse', 'Tom,Pepper'])

  expect(await screen.findByText('1 client and 1 horse')).toBeVisible()
  expect(select(selectClients)).toEqual([])
})

test('leaves out an unchecked client', async () => {
  const { select } = await openPreview(['Owner,Horse', 'Tom,Pepper', 'Dentist,'])

  await press(/Dentist/, 'checkbox')
  await press('Add to Clinch')

  await screen.findByText('Added 1 client and 1 horse.')
  expect(listNames(select(selectClients))).toEqual(['Tom'])
})

test('reads a column as the farrier corrects it', async () => {
  const { select } = await openPreview(['Owner,Neddy', 'Tom,Pepper'])

  await press(/^Columns/)
  await press(/^Neddy/)
  await press('Horse', 'checkbox')
  await press('Close')
  await press('Add to Clinch')

  await screen.findByText(/^Added/)
  expect(listNames(select(selectHorses))).toEqual(['Pepper'])
})

test('waits for the answer about an ambiguous date', async () => {
  await openPreview(['Owner,Horse,Last shod', 'Tom,Pepper,03/04/2026'])

  expect(await screen.findByRole('button', { name: 'Add to Clinch' })).toBeDisabled()
})

test('stores the date that the farrier chose', async () => {
  const { select } = await openPreview(['Owner,Horse,Last shod', 'Tom,Pepper,03/04/2026'])

  await press('3 Apr 2026', 'radio')
  await press('Add to Clinch')

  await screen.findByText(/^Added/)
  expect(select(selectHorses)).toMatchObject([{ lastShodOn: '2026-04-03' }])
})

test('gives a horse without an owner to the client above once the farrier agrees', async () => {
  await openPreview(['Owner,Horse', 'Tom,Pepper', ',Fig'])

  await press(/Fig belongs to Tom/, 'checkbox')

  expect(await screen.findByText('1 client and 2 horses')).toBeVisible()
})

test('lists a row that cannot be used with its number and reason', async () => {
  await openPreview(['Owner,Horse,Age', 'Tom,Pepper,51'])

  await press('See why')

  expect(await screen.findByText('Row 2')).toBeOnTheScreen()
  expect(screen.getByText(/Enter a whole number from 0 to 50/)).toBeOnTheScreen()
})

test('says when the file adds nothing new', async () => {
  await openPreview(['Owner', 'Tom'], { records: { clients: [buildClient({ name: 'Tom' })] } })

  expect(await screen.findByText('Nothing new to add')).toBeVisible()
})

test('says why a file was refused', async () => {
  await openPreview(['Tom,Pepper'])

  expect(await screen.findByText(/No column headings were found/)).toBeVisible()
})
