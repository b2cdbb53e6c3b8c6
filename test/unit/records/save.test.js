import { editRecord, endEditingPeriod, readDeletedMedia, saveRecords } from '#core/records/commands.js'
import { selectClients, selectHorseSummaries } from '#core/records/selectors.js'
import { selectPendingCount } from '#core/sync/selectors.js'
import { DAY_MS } from '#shared/limits.js'

import { advanceTime, startPhone, useFakeTime } from '../../support/phones.js'
import { buildVisit, DEFAULT_TIME } from '../../support/record-builders.js'

useFakeTime()

let phone
beforeEach(async () => { phone = await startPhone({ isOnline: false }) })

const typeNotes = (notes) => phone.editVisit({ notes }, { isTyping: true })
const leaveNotes = () => phone.run(endEditingPeriod({ collection: 'visits', record: buildVisit(), field: 'notes' }))
const getSummary = () => phone.select(selectHorseSummaries)['horse-1']

async function listHistory () {
  const { auditEntries } = await phone.readDetails()
  return auditEntries.map(({ oldValue, newValue }) => [oldValue, newValue]).reverse()
}

describe('saving', () => {
  test('stores a record, its audit entry and its queue entry in one write', async () => {
    const setMany = jest.spyOn(phone.database, 'setMany')

    await phone.editVisit({ tags: ['front'] })

    const tables = setMany.mock.calls.map(([rows]) => Object.keys(rows).map((key) => key.split('/')[0]).sort())
    expect(tables).toEqual([['auditEntries', 'queue', 'summaries', 'visits']])
  })

  test('rejects and changes nothing when the write fails', async () => {
    phone.database.writeError = new Error('Disk full')

    await expect(phone.editVisit({ notes: 'Trimmed' })).rejects.toMatchObject({ code: 'write-failed' })

    expect([phone.getVisit().notes, phone.select(selectPendingCount)]).toEqual(['', 0])
  })

  test('stores none of a batch that holds an invalid record, and names the field', async () => {
    const operations = ['Jo Marsh', ''].map((name) => ({ collection: 'clients', fields: { name } }))

    await expect(phone.run(saveRecords(operations))).rejects.toMatchObject({ field: 'name' })

    expect(phone.select(selectClients)).toHaveLength(1)
  })

  test('refuses a change of startedAt', async () => {
    await expect(phone.editVisit({ startedAt: 0 })).rejects.toThrow('field=startedAt')
  })

  test('refuses an id that is taken', async () => {
    await expect(phone.create('clients', { id: 'client-1', name: 'Jo' })).rejects.toThrow('id=client-1')
  })

  test('queues nothing for an edit that changes nothing', async () => {
    await phone.editVisit({ notes: '', tags: [] })

    expect(phone.select(selectPendingCount)).toBe(0)
  })

  test('applies concurrent functional changes one after the other', async () => {
    const addTag = (tag) => editRecord({
      collection: 'visits', record: buildVisit(), changes: (visit) => ({ tags: [...visit.tags, tag] })
    })

    await Promise.all([phone.dispatch(addTag('front')), phone.dispatch(addTag('hind'))])

    expect(phone.getVisit().tags).toEqual(['front', 'hind'])
  })

  test('marks the visit when its first media is created', async () => {
    await phone.capture()

    expect(phone.getVisit().hasMedia).toBe(true)
  })

  test('lists media as deleted until it is restored', async () => {
    const media = await phone.edit('media', await phone.capture(), { deletedAt: DEFAULT_TIME })
    expect(await phone.run(readDeletedMedia())).toEqual([media])

    await phone.edit('media', media, { deletedAt: null })

    expect(await phone.run(readDeletedMedia())).toEqual([])
  })
})

describe('an editing period', () => {
  test('has one audit entry', async () => {
    for (const notes of ['T', 'Tr', 'Trim']) await typeNotes(notes)

    expect(await listHistory()).toEqual([['', 'Trim']])
  })

  test.each([
    ['a pause of a minute', () => advanceTime(60000)],
    ['leaving the field', leaveNotes],
    ['a restart', async () => { phone = await phone.restart() }]
  ])('ends with %s', async (_, endPeriod) => {
    await typeNotes('Trim')

    await endPeriod()
    await typeNotes('Trim and shoe')

    expect(await listHistory()).toEqual([['', 'Trim'], ['Trim', 'Trim and shoe']])
  })

  test('ends with a restart even when storage was full at start-up', async () => {
    await typeNotes('Trim')
    phone.database.writeError = new Error('Disk full')
    phone = await phone.restart()
    phone.database.writeError = null

    await typeNotes('')

    expect(await listHistory()).toEqual([['', 'Trim'], ['Trim', '']])
  })

  test('sends the text at once and the audit entry after the pause', async () => {
    await phone.setOnline(true)
    await typeNotes('Trim')
    expect(phone.server.getRecord('visits', 'visit-1').notes).toBe('Trim')
    expect(phone.server.listRecords('auditEntries')).toEqual([])

    await advanceTime(75000)

    expect(phone.server.listRecords('auditEntries')).toHaveLength(1)
  })
})

describe('a horse’s summary', () => {
  const nextVisit = buildVisit({ id: 'visit-2', startedAt: DEFAULT_TIME + DAY_MS, workType: 'trim' })

  test('follows a new visit', async () => {
    await phone.create('visits', nextVisit)

    expect(getSummary()).toMatchObject({ visitCount: 2, lastVisitAt: nextVisit.startedAt, lastCycleDate: '2027-01-13' })
  })

  test('falls back when the last visit is deleted', async () => {
    await phone.create('visits', nextVisit)

    await phone.edit('visits', nextVisit, { deletedAt: DEFAULT_TIME })

    expect(getSummary()).toMatchObject({ visitCount: 1, lastVisitAt: DEFAULT_TIME, lastCycleDate: null })
  })
})
