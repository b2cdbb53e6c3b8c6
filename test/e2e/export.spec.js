import { unzipSync } from 'fflate'

import { SAMPLE_VOICE_NOTE } from '../../dev/sample-media/sample-media.js'
import { hashBytes } from '../support/memory-files.js'
import { restartApp } from './support/device.js'
import { expect, test } from './support/fixtures.js'
import { addOpenVisit, findSamplePhoto, getButton } from './support/media.js'
import { addHorseWithThreeVisits, exportFile, readPdfPages } from './support/shares.js'
import { addBiscuit, takePhoto, WEEK_MS } from './support/visits.js'

const readPdfText = async (page) => (await readPdfPages((await exportFile(page, 'Export PDF')).bytes)).join(' ')

test('acceptance 11: the PDF lists three visits with timestamps and hashes', async ({ account, openDevice }) => {
  const { visits, photos, video, voiceNote, exportPath } = addHorseWithThreeVisits(account)
  const page = await openDevice(account, { path: exportPath })
  await expect(page.getByText('Holds the records of Hannah Pryce')).toBeVisible()

  const text = await readPdfText(page)

  expect(text).toMatch(/21 Oct 2025 09:20–10:05.*2 Dec 2025 14:05–14:50.*13 Jan 2026 10:18–11:03/)
  for (const time of ['21 Oct 2025, 09:21:00', '2 Dec 2025, 14:06:00', '13 Jan 2026, 10:19:00']) {
    expect(text).toContain(`Taken ${time}`)
  }
  for (const { sha256 } of [...photos, video, voiceNote]) expect(text).toContain(sha256)
  for (const note of [...visits.map(({ notes }) => notes), SAMPLE_VOICE_NOTE.text]) expect(text).toContain(note)
})

test('evidence export: every file in the zip matches SHA256SUMS and its record', async ({ account, openDevice }) => {
  const { photos, video, voiceNote, exportPath } = addHorseWithThreeVisits(account)
  const page = await openDevice(account, { path: exportPath })
  await page.getByRole('radio', { name: 'Zip' }).click()

  const { fileName, bytes } = await exportFile(page, 'Export zip')

  const { SHA256SUMS, ...originals } = unzipSync(bytes)
  const expectedHashes = {
    'Biscuit_2025-10-21_LF_side_photo.jpg': photos[0].sha256,
    'Biscuit_2025-10-21_LF_sole_photo.jpg': photos[1].sha256,
    'Biscuit_2025-12-02_RF_front_photo.jpg': photos[2].sha256,
    'Biscuit_2026-01-13_LF_side_photo.jpg': photos[3].sha256,
    'Biscuit_2026-01-13_RF_sole_photo.jpg': photos[4].sha256,
    'Biscuit_2026-01-13_video.mp4': video.sha256,
    'Biscuit_2026-01-13_voice-note.m4a': voiceNote.sha256
  }
  expect(fileName).toBe('Biscuit_2025-10-21_to_2026-01-13.zip')
  expect(Object.fromEntries(Object.entries(originals).map(([name, content]) => [name, hashBytes(content)])))
    .toEqual(expectedHashes)
  expect(Buffer.from(SHA256SUMS).toString())
    .toBe(Object.entries(expectedHashes).map(([name, sha256]) => `${sha256}  ${name}\n`).join(''))
})

test('export: a PDF of 60 visits holds the last, and splits no item across pages', async ({ account, openDevice }) => {
  const horse = addBiscuit(account)
  for (let number = 1; number <= 60; number += 1) {
    const startedAt = Date.now() - (61 - number) * WEEK_MS
    const visit = account.addVisit(horse, { startedAt, notes: `Visit ${number}.` })
    if (number % 4 === 0) account.addMedia(visit, findSamplePhoto('solar'))
  }
  const page = await openDevice(account, { path: `/settings/export?horseId=${horse.id}` })

  const pages = await readPdfPages((await exportFile(page, 'Export PDF')).bytes)

  expect(pages.join(' ')).toContain('Visit 60.')
  expect(pages.flatMap((text) => text.match(/Photo · sole Taken .+? SHA-256 [0-9a-f]{64}/g) ?? [])).toHaveLength(15)
})

test('export: markup and formulas in users’ text stay text in the PDF', async ({ account, openDevice }) => {
  const horse = addBiscuit(account, { name: '../a/b' })
  account.addVisit(horse, { notes: '<script>alert(1)</script>', authorName: '=SUM(A1)' })
  const page = await openDevice(account, { path: `/settings/export?horseId=${horse.id}` })

  const text = await readPdfText(page)

  for (const userText of ['../a/b', '<script>alert(1)</script>', '=SUM(A1)']) expect(text).toContain(userText)
})

test('export: unsent work is exported without signal', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: addOpenVisit(account).visitPath, controls: { isOffline: true } })
  await takePhoto(page)
  await restartApp(page, '/settings/export?scope=unsent')

  const text = await readPdfText(page)

  expect(text).toMatch(/Received Not confirmed yet SHA-256 [0-9a-f]{64}/)
  await expect(getButton(page, 'Done')).toBeVisible()
})
