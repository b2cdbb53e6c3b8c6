import { DAY_MS } from '#shared/limits.js'

import { buildHorse, buildMedia, buildVisit } from '../../support/record-builders.js'
import { FARRIER, setUpShares } from './share-support.js'

const { backend, writeRecords, updateRecord, createShare } = setUpShares()

describe('createShare', () => {
  test('gives each link its own 32-character token', async () => {
    const [first, second] = [await createShare(), await createShare()]

    expect(first.url).toMatch(/^https:\/\/share\.example\.com\/[\w-]{32}$/)
    expect(second.token).not.toBe(first.token)
  })

  test('defaults to 14 days without notes', async () => {
    const share = await backend.readDocument('shares', (await createShare()).id)

    expect(share).toMatchObject({ expiresAt: share.createdAt + 14 * DAY_MS, includeNotes: false })
  })

  test.each([0, 91, 1.5])('refuses expiryDays=%s', async (expiryDays) => {
    await expect(createShare({ expiryDays })).rejects.toThrow('Enter a whole number from 1 to 90.')
  })

  test('refuses an empty selection', async () => {
    await expect(createShare({ visitIds: [], mediaIds: [] })).rejects.toThrow('Tick at least one visit or photo.')
  })

  test('refuses more than 500 visits', async () => {
    const visitIds = Array.from({ length: 501 }, (_, index) => `visit-${index}`)

    await expect(createShare({ visitIds })).rejects.toThrow('A link can hold up to 500 visits.')
  })

  test('refuses a caller who is signed out', async () => {
    await expect(createShare({}, null)).rejects.toMatchObject({ code: 'unauthenticated' })
  })

  test('refuses another farrier’s horse', async () => {
    await expect(createShare({}, await backend.createUser())).rejects.toMatchObject({ code: 'permission-denied' })
  })

  test.each([
    ['visit', { visitIds: ['other-visit'] }],
    ['photo', { mediaIds: ['other-media'] }]
  ])('refuses another farrier’s %s listed under the caller’s own horse', async (_, input) => {
    const lineage = { ownerId: 'user-2', horseId: 'other-horse' }
    await writeRecords({
      horses: [buildHorse({ id: 'other-horse', ownerId: 'user-2' })],
      visits: [buildVisit({ id: 'other-visit', ...lineage })],
      media: [buildMedia({ id: 'other-media', visitId: 'other-visit', ...lineage })]
    })

    await expect(createShare(input)).rejects.toMatchObject({ code: 'not-found' })
  })

  test('refuses a deleted visit', async () => {
    await updateRecord('visits/visit-1', { deletedAt: 1 })

    await expect(createShare()).rejects.toThrow('Something you ticked has been deleted')
  })

  test('refuses a team link from a farrier who has no team', async () => {
    await expect(createShare({ recipientType: 'team' })).rejects.toThrow('You’re not in a team.')
  })
})

describe('revokeShare', () => {
  test('keeps the first revokedAt when it is repeated', async () => {
    const { id: shareId } = await createShare()
    const { revokedAt } = await backend.call('revokeShare', { shareId }, FARRIER)
    backend.clock.advance(DAY_MS)

    await backend.call('revokeShare', { shareId }, FARRIER)

    expect(await backend.readDocument('shares', shareId)).toMatchObject({ revokedAt })
  })

  test('refuses another farrier’s share', async () => {
    const { id: shareId } = await createShare()

    await expect(backend.call('revokeShare', { shareId }, await backend.createUser()))
      .rejects.toMatchObject({ code: 'not-found' })
  })
})
