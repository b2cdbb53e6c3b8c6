// The fixture is what a phone with schemaVersion 1 holds. It is never regenerated: a new format must still open it.

import { readFileSync } from 'node:fs'

import { selectPreferences } from '#core/preferences/selectors.js'
import { readDeletedMedia } from '#core/records/commands.js'
import { selectClients, selectConditions, selectHorses, selectHorseVisits, selectTranscript }
  from '#core/records/selectors.js'
import { selectQueueItems } from '#core/sync/selectors.js'
import { DAY_MS } from '#shared/limits.js'

import { createMemoryServices } from '../../support/memory-services.js'
import { createServer, launchPhone, useFakeTime } from '../../support/phones.js'

const fixture = JSON.parse(readFileSync('test/unit/storage/schema-version-1.json', 'utf8'))

const listIds = (records) => records.map(({ id }) => id).sort()

useFakeTime()

let phone

beforeEach(async () => {
  const services = createMemoryServices({ userId: 'user-1', isOnline: false, server: createServer() })
  services.clock.advance(DAY_MS)
  for (const [name, rows] of Object.entries(fixture.databases)) await services.openDatabase(name).setMany(rows)
  for (const [path, text] of Object.entries(fixture.files)) {
    await services.files.writeText(services.files.getUri(path), text)
  }
  phone = await launchPhone(services)
})

test('opens every record', async () => {
  const { media, auditEntries } = await phone.readDetails('old-visit')

  expect(listIds(phone.select(selectClients))).toEqual(['client-1', 'unsent-client'])
  expect(listIds(phone.select(selectHorses))).toEqual(['horse-1', 'unsent-horse'])
  expect(listIds(phone.select(selectConditions))).toEqual(['condition-1'])
  expect(listIds(phone.select(selectHorseVisits, 'horse-1'))).toEqual(['old-visit', 'visit-1'])
  expect(listIds([...media, ...auditEntries])).toEqual(['audit-entry-1', 'voice-note'])
  expect(listIds(await phone.run(readDeletedMedia()))).toEqual(['deleted-photo'])
  expect(phone.select(selectTranscript, 'horse-1', 'voice-note').status).toBe('done')
})

test('keeps the preferences', () => {
  expect(phone.select(selectPreferences).appearance).toBe('dark')
})

test('keeps the queue', () => {
  expect(listIds(phone.select(selectQueueItems))).toEqual([
    'clients/unsent-client', 'horses/unsent-horse', 'media/unsent-photo', 'visits/unsent-visit', 'visits/visit-1'
  ])
})

test('sends the unsent work', async () => {
  await phone.setOnline(true)

  expect(phone.select(selectQueueItems)).toEqual([])
  expect(phone.server.getRecord('visits', 'visit-1')).toMatchObject({ notes: 'Still typing', workType: 'trim' })
  expect(phone.server.getRecord('media', 'unsent-photo').uploadState).toBe('done')
  expect(phone.server.listRecords('auditEntries').map(({ field }) => field).sort()).toEqual(['notes', 'workType'])
})
