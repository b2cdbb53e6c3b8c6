import { HOUR_MS } from '#shared/limits.js'

import { buildMedia, buildVisit } from '../../support/record-builders.js'
import { joinTeam, shareHorse } from '../support/team.js'
import { FARRIER, setUpShares, UNAVAILABLE_TEXT } from './share-support.js'

const { backend, writeRecords, createShare, request } = setUpShares()
const HORSE = { id: 'horse-1' }
let member, teamId

const postForm = (path, fields) => request(path, { method: 'POST', body: new URLSearchParams(fields) })
const removeMember = () => backend.call('removeMember', { userId: member.id }, FARRIER)

async function requestTeamCode (token, email) {
  await postForm(`${token}/code`, { email })
  return backend.getLatestCode(email)
}

// Resolves the fetch options of a reader who has entered the emailed code.
async function startSession (token, { email }) {
  const { headers } = await postForm(`${token}/session`, { email, code: await requestTeamCode(token, email) })
  return { headers: { cookie: headers.get('set-cookie').split(';')[0] } }
}

beforeEach(async () => {
  member = await backend.createUser()
  teamId = (await backend.call('createTeam', { name: 'Reed Farriers' }, FARRIER)).teamId
  await joinTeam(backend, FARRIER, member)
})

describe('a team link', () => {
  let token

  async function expectClosed (options) {
    expect((await request(token, options)).text).not.toContain('Bramble')
    expect((await request(`${token}/files`, options)).status).toBe(403)
    expect((await request(`${token}/media/media-1/original`, options)).status).toBe(403)
  }

  beforeEach(async () => {
    token = (await createShare({ recipientType: 'team' })).token
  })

  test('shows no record and no media before a code is entered', () => expectClosed())

  test('opens for a member who enters the emailed code', async () => {
    const session = await startSession(token, member)

    expect((await request(token, session)).text).toContain('Bramble')
    expect((await request(`${token}/media/media-1/original`, session)).status).toBe(302)
  })

  test('closes on the next request after the member is removed', async () => {
    const session = await startSession(token, member)
    await removeMember()

    await expectClosed(session)
  })

  test('asks for a code again after 12 hours', async () => {
    const session = await startSession(token, member)
    backend.clock.advance(12 * HOUR_MS)

    await expectClosed(session)
  })

  test('does not accept the session of another link', async () => {
    const otherShare = await createShare({ recipientType: 'team' })

    await expectClosed(await startSession(otherShare.token, member))
  })

  test('sets a cookie that only this link’s HTTPS requests carry', async () => {
    const code = await requestTeamCode(token, member.email)

    const { headers } = await postForm(`${token}/session`, { email: member.email, code })

    expect(headers.get('set-cookie').split('; '))
      .toEqual(expect.arrayContaining([`Path=/${token}`, 'HttpOnly', 'Secure']))
  })

  test('answers another team’s member as it does a member, and sends no code', async () => {
    const outsider = await backend.createUser()
    await backend.call('createTeam', { name: 'Other Forge' }, outsider)

    const { status, text } = await postForm(`${token}/code`, { email: outsider.email })

    expect({ status, text }).toEqual({ status: 200, text: expect.stringContaining('Check your email') })
    expect(backend.mailer.messages.filter(({ to }) => to === outsider.email)).toEqual([])
  })

  test('refuses a wrong code', async () => {
    const code = await requestTeamCode(token, member.email) === '000000' ? '000001' : '000000'

    const { headers, text } = await postForm(`${token}/session`, { email: member.email, code })

    expect(text).toContain('That code isn’t right')
    expect(headers.has('set-cookie')).toBe(false)
  })

  test('refuses a malformed address and keeps what was typed', async () => {
    const { text } = await postForm(`${token}/code`, { email: 'alex@' })

    expect(text).toMatch(/value="alex@"[^]+Enter an email address/)
  })

  test('has a code that cannot sign in to the app', async () => {
    const code = await requestTeamCode(token, member.email)

    await expect(backend.call('verifyCode', { email: member.email, code }))
      .rejects.toMatchObject({ code: 'invalid-argument' })
  })
})

describe('a shared horse', () => {
  const MEMBER_RECORDS = { visitIds: ['visit-2'], mediaIds: ['media-2'] }

  beforeEach(async () => {
    await shareHorse(backend, FARRIER, HORSE)
    const lineage = { ownerId: member.id, horseOwnerId: FARRIER.id, teamId }
    await writeRecords({
      visits: [buildVisit({ id: 'visit-2', authorName: 'Alex Reid', ...lineage })],
      media: [buildMedia({ id: 'media-2', visitId: 'visit-2', ...lineage })]
    })
  })

  test('its owner can share a teammate’s visit', async () => {
    expect((await request((await createShare(MEMBER_RECORDS)).token)).text).toContain('Alex Reid')
  })

  test('a teammate can share their own visit', async () => {
    expect((await request((await createShare(MEMBER_RECORDS, member)).token)).text).toContain('Alex Reid')
  })

  test.each([
    ['visit', { mediaIds: [] }],
    ['photo', { visitIds: [] }]
  ])('a teammate cannot share the owner’s %s', async (_, input) => {
    await expect(createShare(input, member)).rejects.toThrow('you can share only your own visits')
  })

  test.each([
    ['the horse is unshared', () => shareHorse(backend, FARRIER, HORSE, false)],
    ['the teammate is removed', removeMember]
  ])('a teammate’s link ends when %s', async (_, endAccess) => {
    const { token } = await createShare(MEMBER_RECORDS, member)
    await endAccess()

    expect((await request(token)).text).toContain(UNAVAILABLE_TEXT)
    expect((await request(`${token}/media/media-2/original`)).status).toBe(404)
  })
})
