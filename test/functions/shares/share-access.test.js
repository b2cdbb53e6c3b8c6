import { DAY_MS, MINUTE_MS } from '#shared/limits.js'

import { buildMedia, buildVisit } from '../../support/record-builders.js'
import { captureLogs } from '../support/capture-logs.js'
import { FARRIER, setUpShares, UNAVAILABLE_TEXT } from './share-support.js'

const { backend, writeRecords, updateRecord, createShare, request } = setUpShares()

const listSharePaths = (token) => [token, `${token}/files`, `${token}/media/media-1/original`]

async function expectUnavailable (token) {
  for (const path of listSharePaths(token)) {
    expect(await request(path)).toMatchObject({ status: 404, text: expect.stringContaining(UNAVAILABLE_TEXT) })
  }
}

describe('tokens', () => {
  test('a one-day link works a minute before 24 hours have passed', async () => {
    const { token } = await createShare({ expiryDays: 1 })
    backend.clock.advance(DAY_MS - MINUTE_MS)

    expect((await request(token)).status).toBe(200)
  })

  test('a one-day link is unavailable 24 hours later, for its media too', async () => {
    const { token } = await createShare({ expiryDays: 1 })
    backend.clock.advance(DAY_MS)

    await expectUnavailable(token)
  })

  test('a revoked link is unavailable, for its media too', async () => {
    const { id: shareId, token } = await createShare()
    await backend.call('revokeShare', { shareId }, FARRIER)

    await expectUnavailable(token)
  })

  test('expired, revoked, unknown and malformed tokens get the same response', async () => {
    const expired = await createShare({ expiryDays: 1 })
    const revoked = await createShare()
    await backend.call('revokeShare', { shareId: revoked.id }, FARRIER)
    backend.clock.advance(DAY_MS)
    const tokens = [expired.token, revoked.token, 'x'.repeat(32), 'short', '']

    const responses = await Promise.all(tokens.map(async (token) => {
      const { status, headers, text } = await request(token)
      return JSON.stringify([status, [...headers].filter(([name]) => name !== 'date'), text])
    }))

    expect(new Set(responses).size).toBe(1)
  })
})

describe('deleted records', () => {
  test.each(['clients/client-1', 'horses/horse-1', 'visits/visit-1'])('deleting %s ends the link', async (path) => {
    const { token } = await createShare()
    await updateRecord(path, { deletedAt: 1 })

    await expectUnavailable(token)
  })

  test('a purged visit ends the link', async () => {
    const { token } = await createShare()
    await backend.writeDocument('visits', { id: 'visit-1', ownerId: FARRIER.id, horseId: 'horse-1', purgedAt: 1 })

    await expectUnavailable(token)
  })

  test('deleting the account ends the link', async () => {
    const { token } = await createShare()
    await backend.firestore.doc(`users/${FARRIER.id}`).delete()

    await expectUnavailable(token)
  })

  test('a deleted photo leaves the page and its URL', async () => {
    const { token } = await createShare()
    await updateRecord('media/media-1', { deletedAt: 1 })

    expect(await request(token)).toMatchObject({ status: 200, text: expect.not.stringContaining('media-1') })
    expect((await request(`${token}/media/media-1/original`)).status).toBe(404)
  })

  test('a deleted visit leaves a link that holds others', async () => {
    await writeRecords({ visits: [buildVisit({ id: 'visit-2', startedAt: Date.parse('2026-12-01T10:00Z') })] })
    const { token } = await createShare({ visitIds: ['visit-1', 'visit-2'] })
    await updateRecord('visits/visit-2', { deletedAt: 1 })

    expect(await request(token)).toMatchObject({ status: 200, text: expect.not.stringContaining('1 Dec 2026') })
  })
})

describe('media', () => {
  test('redirects to the original bytes', async () => {
    const { token } = await createShare()

    const { headers } = await request(`${token}/media/media-1/original`)

    expect(await (await fetch(headers.get('location'))).text()).toBe('original bytes')
  })

  test('media added to the visit afterwards does not join the link', async () => {
    const { token } = await createShare()
    await writeRecords({ media: [buildMedia({ id: 'media-2' })] })

    expect((await request(token)).text).not.toContain('media-2')
    expect((await request(`${token}/media/media-2/original`)).status).toBe(404)
  })

  test('media that has not arrived shows as still uploading', async () => {
    await writeRecords({ media: [buildMedia({ uploadState: 'pending' })] })
    const { token } = await createShare()

    expect((await request(token)).text).toContain('Still uploading')
    expect((await request(`${token}/media/media-1/original`)).status).toBe(404)
  })
})

describe('responses', () => {
  test('forbid caching, indexing and referrers', async () => {
    for (const path of listSharePaths((await createShare()).token)) {
      expect(Object.fromEntries((await request(path)).headers)).toMatchObject({
        'cache-control': 'no-store', 'referrer-policy': 'no-referrer', 'x-robots-tag': 'noindex, nofollow'
      })
    }
  })

  test('allow no origin but ours and the bucket’s, and no unlisted script', async () => {
    const policy = (await request((await createShare()).token)).headers.get('content-security-policy')

    expect(policy).toMatch(/^default-src 'none'; style-src 'sha256-[^' ]+'; script-src 'sha256-[^' ]+';/)
    expect(new Set(policy.match(/https?:[^ ;]+/g))).toEqual(new Set([backend.objectStore.origin]))
  })
})

describe('viewCount', () => {
  const readViewCount = async (shareId) => (await backend.readDocument('shares', shareId)).viewCount

  test('counts each opening of the link', async () => {
    const { id, token } = await createShare()

    await request(token)
    await request(token)

    expect(await readViewCount(id)).toBe(2)
  })

  test.each([
    ['the file index', '/files', {}],
    ['media', '/media/media-1/original', {}],
    ['turning a page', '?page=2', {}],
    ['a HEAD request', '', { method: 'HEAD' }],
    ['WhatsApp’s link preview', '', { headers: { 'user-agent': 'WhatsApp/2.23.20.0 A' } }],
    ['iMessage’s link preview', '', { headers: { 'user-agent': 'Safari/601.2.4 facebookexternalhit/1.1 Facebot' } }]
  ])('ignores %s', async (_, suffix, options) => {
    const { id, token } = await createShare()

    await request(token + suffix, options)

    expect(await readViewCount(id)).toBe(0)
  })
})

describe('a server failure', () => {
  const readLogs = captureLogs()
  let token

  beforeEach(async () => {
    token = (await createShare()).token
    await updateRecord('visits/visit-1', { receivedAt: null })
  })

  test('asks the reader to reload', async () => {
    expect(await request(token)).toMatchObject({ status: 500, text: expect.stringContaining('Reload the page') })
  })

  test('is logged without the token', async () => {
    await request(token)

    expect(readLogs()).toContain('Share request failed')
    expect(readLogs()).not.toContain(token)
  })
})
