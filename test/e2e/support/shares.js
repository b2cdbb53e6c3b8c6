// Sample records and steps for the share and export tests and screenshots.

import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'

import { expect } from '@playwright/test'
import { extractText } from 'unpdf'

import { MINUTE_MS } from '#shared/limits.js'

import { SHARE_BASE_URL } from '../../../dev/ports.js'
import { SAMPLE_VIDEOS, SAMPLE_VOICE_NOTE } from '../../../dev/sample-media/sample-media.js'
import { generateShareToken } from '../../../functions/shares/share-token.js'
import { buildShare } from '../../support/share-builder.js'
import { findSamplePhoto, getButton } from './media.js'
import { addBiscuit } from './visits.js'

export const PRIVATE_NOTE = 'Frog drier than last time. Owner to keep picking out daily.'

const SHOES = { lfShoeType: 'Egg bar', rfShoeType: 'Egg bar', lhShoeType: 'Barefoot', rhShoeType: 'Barefoot' }

const VISITS = [
  {
    startedAt: Date.parse('2025-10-21T09:20+01:00'),
    utcOffsetMinutes: 60,
    workType: 'fronts',
    notes: 'Heels low and the toe long. Brought the toe back and fitted egg bars.',
    soundnessBefore: 'uneven',
    soundnessAfter: 'sound',
    vetAdvised: true,
    lfConditionIds: ['thrush', 'underrunHeels'],
    lfDorsalAngleDegrees: 49.5,
    lfToeLengthMm: 92,
    photos: [['LF', 'lateral'], ['LF', 'solar']]
  },
  {
    startedAt: Date.parse('2025-12-02T14:05Z'),
    workType: 'refit',
    notes: 'Packed the frog.',
    photos: [['RF', 'dorsal']]
  },
  {
    startedAt: Date.parse('2026-01-13T10:18Z'),
    workType: 'fronts',
    notes: PRIVATE_NOTE,
    soundnessBefore: 'sound',
    soundnessAfter: 'sound',
    lfDorsalAngleDegrees: 52.5,
    lfToeLengthMm: 85,
    photos: [['LF', 'lateral'], ['RF', 'solar']]
  }
]

// Three visits with five photos; the last also has a video and a voice note. Lists are oldest first.
export function addHorseWithThreeVisits (account, horseFields) {
  const horse = addBiscuit(account, horseFields)
  const photos = []
  const visits = VISITS.map(({ photos: views, ...fields }) => {
    const visit = account.addVisit(horse, { ...SHOES, ...fields })
    photos.push(...views.map(([hoofPosition, hoofView], index) => account.addMedia(
      visit, findSamplePhoto(hoofView), { hoofPosition, capturedAt: visit.startedAt + (index + 1) * MINUTE_MS }
    )))
    return visit
  })
  const lastVisit = visits.at(-1)
  const video = account.addMedia(lastVisit, SAMPLE_VIDEOS[1], { capturedAt: lastVisit.startedAt + 30 * MINUTE_MS })
  const voiceNote = account.addMedia(lastVisit, SAMPLE_VOICE_NOTE, { capturedAt: lastVisit.startedAt + 35 * MINUTE_MS })
  return {
    horse,
    visits,
    photos,
    video,
    voiceNote,
    sharePath: `/horses/${horse.id}/share`,
    exportPath: `/settings/export?horseId=${horse.id}`
  }
}

// From Share create. Resolves the URL that reached the share sheet.
export async function createLink (page) {
  await getButton(page, 'Create link').click()
  await expect(page.getByRole('heading', { name: 'Your link is ready' })).toBeVisible()
  return page.evaluate(() => window.systemRequests.findLast(({ type }) => type === 'shareLink').url)
}

// Saves the account with a link to visits and media, without opening the app. Resolves the share.
export async function saveShare (account, { visits, media }) {
  const token = generateShareToken()
  const share = account.addRecord('shares', buildShare({
    id: randomUUID(),
    ownerId: account.user.id,
    token,
    url: `${SHARE_BASE_URL}/${token}`,
    horseId: visits[0].horseId,
    visitIds: visits.map(({ id }) => id),
    mediaIds: media.map(({ id }) => id),
    createdAt: Date.now()
  }))
  await account.save()
  return share
}

// Opens url in a browser profile that has never signed in.
export async function openLink (context, url) {
  const page = await context.newPage()
  await page.goto(url)
  return page
}

// Presses the button and resolves the file that reached the share sheet: { fileName, bytes }.
export async function exportFile (page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 120000 }),
    getButton(page, buttonName).click()
  ])
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) }
}

// Resolves the text of each page, with white space collapsed.
export async function readPdfPages (bytes) {
  const { text } = await extractText(new Uint8Array(bytes))
  return text.map((pageText) => pageText.replace(/\s+/g, ' '))
}
