import { signOut } from '#core/auth/commands.js'
import { saveRecords } from '#core/records/commands.js'
import { selectStoredClients } from '#core/records/selectors.js'
import { pushRecords } from '#core/sync/commands.js'
import { selectFailedCount, selectPendingCount } from '#core/sync/selectors.js'

import { advanceTime, holdResponse, loseResponse, startPhone, useFakeTime } from '../../support/phones.js'
import { buildClient, buildHorse, buildVisit } from '../../support/record-builders.js'

useFakeTime()

const VISIT_REFERENCE = { collection: 'visits', id: 'visit-1' }
const waitForever = () => new Promise(() => {})

async function createFamily (phone) {
  await phone.create('clients', buildClient({ id: 'client-2' }))
  await phone.create('horses', buildHorse({ id: 'horse-2', clientId: 'client-2' }))
  await phone.create('visits', buildVisit({ id: 'visit-2', horseId: 'horse-2' }))
}

test('sends an edit with its audit entry', async () => {
  const phone = await startPhone()

  await phone.editVisit({ notes: 'Trimmed' })

  expect(phone.server.getRecord('visits', 'visit-1').notes).toBe('Trimmed')
  expect(phone.server.listRecords('auditEntries'))
    .toMatchObject([{ field: 'notes', oldValue: '', newValue: 'Trimmed' }])
})

test('sends parents before their children, so that none is refused', async () => {
  const phone = await startPhone({ isOnline: false })
  await createFamily(phone)

  await phone.setOnline(true)

  expect(phone.server.getRecord('visits', 'visit-2')).not.toBeNull()
  expect(phone.select(selectPendingCount)).toBe(0)
})

test('holds back the children of a refused parent', async () => {
  const phone = await startPhone({ isOnline: false })
  await createFamily(phone)
  phone.server.putRecord('clients', buildClient({ id: 'client-2', ownerId: 'stranger' }))

  await phone.setOnline(true)

  expect(phone.select(selectFailedCount)).toBe(1)
  expect(phone.select(selectPendingCount)).toBe(3)
})

test('takes teamId from the server’s horse when it creates a visit', async () => {
  const phone = await startPhone({ isOnline: false })
  await phone.create('visits', buildVisit({ id: 'visit-2' }))
  phone.server.updateRecord('horses', 'horse-1', { teamId: 'team-1' })

  await phone.setOnline(true)

  expect(phone.server.getRecord('visits', 'visit-2').teamId).toBe('team-1')
})

test('sends an edit while the server is still copying a horse’s teamId to its visits', async () => {
  const phone = await startPhone()
  phone.server.updateRecord('horses', 'horse-1', { teamId: 'team-1' })

  await phone.editVisit({ notes: 'Trimmed' })
  await advanceTime(5000)

  expect(phone.server.listRecords('auditEntries')).toMatchObject([{ teamId: 'team-1' }])
})

test('sends an edit made while the record’s push is in flight', async () => {
  const phone = await startPhone()
  const release = holdResponse(phone.services.remoteDatabase, 'runTransaction')
  await phone.editVisit({ notes: 'First' })

  await phone.editVisit({ notes: 'Second' })
  await release()

  expect(phone.server.getRecord('visits', 'visit-1').notes).toBe('Second')
})

test('writes each audit entry once when a response is lost', async () => {
  const phone = await startPhone()
  loseResponse(phone.services.remoteDatabase, 'runTransaction')

  await phone.editVisit({ notes: 'Trimmed' })
  await advanceTime(5000)

  expect(phone.server.listRecords('auditEntries')).toHaveLength(1)
  expect(phone.select(selectPendingCount)).toBe(0)
})

test('sends more audit entries than fit in one transaction', async () => {
  const phone = await startPhone({ isOnline: false })
  for (let index = 0; index < 25; index++) await phone.editVisit({ notes: `Text ${index}` })

  await phone.setOnline(true)

  expect(phone.server.listRecords('auditEntries')).toHaveLength(25)
})

test('runs at most 8 pushes at once', async () => {
  const phone = await startPhone()
  const runTransaction = jest.spyOn(phone.services.remoteDatabase, 'runTransaction').mockImplementation(waitForever)

  await phone.run(saveRecords(Array.from({ length: 20 }, () => ({ collection: 'clients', fields: { name: 'Jo' } }))))

  expect(runTransaction).toHaveBeenCalledTimes(8)
})

test('retries a push that gets no response in 30 seconds', async () => {
  const phone = await startPhone()
  jest.spyOn(phone.services.remoteDatabase, 'runTransaction').mockImplementationOnce(waitForever)
  await phone.editVisit({ notes: 'Trimmed' })

  await advanceTime(35000)

  expect(phone.select(selectPendingCount)).toBe(0)
})

test('ignores a response that arrives after sign-out', async () => {
  const phone = await startPhone()
  const release = holdResponse(phone.services.remoteDatabase, 'runTransaction')
  await phone.create('clients', { name: 'Jo Marsh' })
  await phone.run(signOut())
  const rowsAtSignOut = new Map(phone.database.rows)

  await release()

  expect(phone.database.rows).toEqual(rowsAtSignOut)
  expect(phone.select(selectStoredClients)).toEqual([])
})

test('pushRecords resolves once the record and its open editing period are on the server', async () => {
  const phone = await startPhone()
  await phone.editVisit({ notes: 'Typing' }, { isTyping: true })

  await phone.run(pushRecords([VISIT_REFERENCE]))

  expect(phone.server.listRecords('auditEntries')).toMatchObject([{ newValue: 'Typing' }])
})

test('pushRecords rejects without a connection', async () => {
  const phone = await startPhone({ isOnline: false })
  await phone.editVisit({ notes: 'Trimmed' })

  await expect(phone.run(pushRecords([VISIT_REFERENCE]))).rejects.toMatchObject({ code: 'unavailable' })
})
