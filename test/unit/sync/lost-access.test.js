import { selectUser } from '#core/auth/selectors.js'
import { selectHorses, selectHorseVisits, selectStoredClients } from '#core/records/selectors.js'
import { selectFailedCount, selectTeam } from '#core/sync/selectors.js'
import { MINUTE_MS } from '#shared/limits.js'

import { advanceTime, createServer, startPhone, useFakeTime } from '../../support/phones.js'
import { buildAuditEntry, buildClient, buildHorse, buildMedia, buildTeam, buildTranscript, buildUser, buildVisit }
  from '../../support/record-builders.js'

useFakeTime()

const teamId = 'team-1'

function createTeamServer ({ sharedHorseIds = ['horse-1'] } = {}) {
  return createServer({
    users: [buildUser({ teamId }), buildUser({ id: 'apprentice', teamId })],
    teams: [buildTeam({ sharedHorseIds })],
    clients: [buildClient()],
    horses: [buildHorse({ teamId }), buildHorse({ id: 'private-horse' })],
    visits: [buildVisit({ teamId })],
    media: [buildMedia({ teamId })]
  })
}

const startApprentice = (server = createTeamServer()) => startPhone({ server, userId: 'apprentice' })
const listHorseIds = (phone) => phone.select(selectHorses).map(({ id }) => id)

function unshareHorse (server) {
  server.updateRecord('teams', teamId, { sharedHorseIds: [] })
  server.updateRecord('horses', 'horse-1', { teamId: null })
}

test('gives a teammate the shared horse and its visits, without the client', async () => {
  const phone = await startApprentice()

  expect(listHorseIds(phone)).toEqual(['horse-1'])
  expect(phone.select(selectHorseVisits, 'horse-1')).toHaveLength(1)
  expect(phone.select(selectStoredClients)).toEqual([])
})

test('gives the horse’s owner a teammate’s visit, even after unsharing', async () => {
  const apprentice = await startApprentice()
  await apprentice.create('visits', buildVisit({ id: 'visit-2' }))
  unshareHorse(apprentice.server)

  const owner = await startPhone({ server: apprentice.server })

  expect(owner.getVisit('visit-2')).toMatchObject({ authorId: 'apprentice', horseOwnerId: 'user-1' })
})

test('refuses an edit of a teammate’s visit', async () => {
  const phone = await startApprentice()

  await expect(phone.editVisit({ notes: 'Mine now' })).rejects.toMatchObject({ code: 'permission-denied' })
})

test('drops an unshared horse with its visits, media and files', async () => {
  const phone = await startApprentice()
  await phone.services.files.writeText(phone.getFileUri(buildMedia(), 'thumbnail'), 'downloaded')

  unshareHorse(phone.server)
  await phone.sync()

  expect(listHorseIds(phone)).toEqual([])
  expect([...phone.database.rows.values()].join()).not.toMatch(/Bramble|sha256/)
  expect(phone.services.files.contents.size).toBe(0)
})

test('drops an unshared horse’s records whose visit never arrived', async () => {
  const server = createTeamServer()
  server.putRecord('transcripts', buildTranscript({ id: 'media-2', visitId: 'visit-2', teamId, text: 'Orphan' }))
  server.putRecord('auditEntries', buildAuditEntry({ visitId: 'visit-2', teamId, newValue: 'Orphan' }))
  const phone = await startApprentice(server)

  unshareHorse(server)
  await phone.sync()

  expect([...phone.database.rows.values()].join()).not.toMatch('Orphan')
})

test('drops the team’s horses when the user is removed from the team', async () => {
  const phone = await startApprentice()

  phone.server.updateRecord('users', 'apprentice', { teamId: null })
  await phone.sync()

  expect(listHorseIds(phone)).toEqual([])
  expect(phone.select(selectTeam)).toBeNull()
  expect(phone.select(selectUser).teamId).toBeNull()
})

test('keeps the owner’s own horse when it is unshared', async () => {
  const phone = await startPhone({ server: createTeamServer() })

  unshareHorse(phone.server)
  await phone.sync()

  expect(phone.select(selectHorseVisits, 'horse-1')).toHaveLength(1)
})

test('keeps an unsent visit and its horse, as failed, after unsharing', async () => {
  const phone = await startApprentice()
  await phone.setOnline(false)
  await phone.create('visits', buildVisit({ id: 'visit-2' }))

  unshareHorse(phone.server)
  await phone.setOnline(true)

  expect(phone.select(selectHorseVisits, 'horse-1')).toMatchObject([{ id: 'visit-2' }])
  expect(phone.select(selectFailedCount)).toBe(1)
})

test('fetches the team’s older records on rejoining', async () => {
  const phone = await startApprentice()
  await advanceTime(10 * MINUTE_MS)
  phone.server.updateRecord('users', 'apprentice', { teamId: null })
  await phone.sync()

  phone.server.updateRecord('users', 'apprentice', { teamId })
  await phone.sync()

  expect(phone.select(selectHorseVisits, 'horse-1')).toHaveLength(1)
})

test('fetches a horse that the team’s document lists only after the cursor has passed it', async () => {
  const phone = await startApprentice(createTeamServer({ sharedHorseIds: [] }))
  await advanceTime(10 * MINUTE_MS)
  expect(listHorseIds(phone)).toEqual([])

  phone.server.updateRecord('teams', teamId, { sharedHorseIds: ['horse-1'] })
  await phone.sync()

  expect(phone.select(selectHorseVisits, 'horse-1')).toHaveLength(1)
})
