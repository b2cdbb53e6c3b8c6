import { DAY_MS } from '#shared/limits.js'

import {
  buildAuditEntry, buildClient, buildHorse, buildMedia, buildTranscript, buildVisit, DEFAULT_TIME
} from '../../support/record-builders.js'
import { setUpShares } from './share-support.js'

const { writeRecords, createShare, request } = setUpShares()

const readPage = async (input) => (await request((await createShare(input)).token)).text

describe('notes', () => {
  const PRIVATE_TEXTS = ['Owner was rude', 'Spoken remark', 'Earlier wording']
  const mediaIds = ['media-1', 'voice-1']

  beforeEach(() => writeRecords({
    clients: [buildClient({ phone: '07700 900123', email: 'sarah@example.com' })],
    horses: [buildHorse({ handlingNotes: 'Kicks behind' })],
    visits: [buildVisit({ notes: 'Owner was rude' })],
    media: [buildMedia({ id: 'voice-1', kind: 'audio', captureSource: 'microphone', contentType: 'audio/mp4' })],
    transcripts: [buildTranscript({ id: 'voice-1', text: 'Spoken remark' })],
    auditEntries: [buildAuditEntry({ oldValue: 'Earlier wording' })]
  }))

  test('off withholds notes, transcripts and edit history from every URL', async () => {
    const { token } = await createShare({ mediaIds, includeNotes: false })

    for (const path of [token, `${token}?page=all`, `${token}/files`]) {
      const { status, text } = await request(path)
      expect(status).toBe(200)
      for (const privateText of PRIVATE_TEXTS) expect(text).not.toContain(privateText)
    }
  })

  test('off still plays a ticked voice note', async () => {
    expect(await readPage({ mediaIds, includeNotes: false })).toMatch(/<audio [^>]+media\/voice-1\/original/)
  })

  test.each(PRIVATE_TEXTS)('on shows "%s"', async (text) => {
    expect(await readPage({ mediaIds, includeNotes: true })).toContain(text)
  })

  test('on withholds the transcript of an unticked voice note', async () => {
    expect(await readPage({ mediaIds: [], includeNotes: true })).not.toContain('Spoken remark')
  })

  test('on withholds the notes of a visit whose photo alone is shared', async () => {
    expect(await readPage({ visitIds: [], includeNotes: true })).not.toMatch(/Owner was rude|Earlier wording/)
  })

  test('on never shows contact details or handling notes', async () => {
    expect(await readPage({ includeNotes: true })).not.toMatch(/07700|sarah@example|Kicks behind/)
  })
})

test('a note holding <script> is plain text', async () => {
  await writeRecords({ visits: [buildVisit({ notes: '<script>alert(1)</script>' })] })

  expect(await readPage({ includeNotes: true })).toContain('&lt;script&gt;alert(1)&lt;/script&gt;')
})

test('a horse name holding markup is plain text in the title and the heading', async () => {
  await writeRecords({ horses: [buildHorse({ name: '</title><i>' })] })

  expect((await readPage()).match(/&lt;\/title&gt;&lt;i&gt;/g)).toHaveLength(2)
})

test('a visit at 23:30 in UTC−8 keeps its local date', async () => {
  const visit = buildVisit({ startedAt: Date.parse('2026-12-01T23:30-08:00'), utcOffsetMinutes: -480 })
  await writeRecords({ visits: [visit] })

  expect(await readPage()).toMatch(/Tue 1 Dec 2026.*Started 23:30.*\(UTC−8\)/)
})

test('shows the time at which the server received a photo', async () => {
  await writeRecords({ media: [buildMedia({ receivedAt: Date.parse('2027-01-13T18:04:05Z') })] })

  expect(await readPage()).toContain('13 Jan 2027, 18:04:05')
})

describe('a share of 60 visits, one of them with 120 photos', () => {
  const visits = Array.from({ length: 60 }, (_, index) => (
    buildVisit({ id: `visit-${index}`, startedAt: DEFAULT_TIME - (60 - index) * DAY_MS, notes: 'Trimmed. '.repeat(40) })
  ))
  const media = visits.flatMap(({ id }) => Array.from({ length: id === 'visit-9' ? 120 : 3 }, (_, index) => (
    buildMedia({ id: `${id}-${index + 1}`, visitId: id })
  )))
  let token

  beforeEach(async () => {
    await writeRecords({ visits, media })
    const listIds = (records) => records.map(({ id }) => id)
    token = (await createShare({ visitIds: listIds(visits), mediaIds: listIds(media), includeNotes: true })).token
  })

  async function readEveryPage () {
    const pageCount = Number((await request(token)).text.match(/Page 1 of (\d+)/)[1])
    return Promise.all(Array.from({ length: pageCount }, async (_, index) => (
      (await request(`${token}?page=${index + 1}`)).text
    )))
  }

  test('keeps every page within 60 KB', async () => {
    expect(Math.max(...(await readEveryPage()).map((text) => Buffer.byteLength(text)))).toBeLessThanOrEqual(60000)
  })

  test('shows every photo once, in order, across its pages', async () => {
    const shownIds = [...(await readEveryPage()).join('').matchAll(/id="m-([\w-]+)"/g)].map(([, id]) => id)

    expect(shownIds).toEqual(media.map(({ id }) => id))
  })

  test('links back to the first page by number, so that going back is not another view', async () => {
    expect((await request(`${token}?page=2`)).text).toContain(`href="/${token}?page=1">Earlier`)
  })

  test('indexes a file on a later page with a link to it', async () => {
    const { url } = JSON.parse((await request(`${token}/files`)).text).at(-1)

    expect((await request(url.slice(1))).text).toContain('id="m-visit-59-3"')
  })
})
