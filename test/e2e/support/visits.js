// Sample records and locators for the visit tests and screenshots.

import { expect } from '@playwright/test'

import { DAY_MS } from '#shared/limits.js'

import { findSamplePhoto, getButton } from './media.js'

export const WEEK_MS = 7 * DAY_MS

export const getTopPage = (page) => page.getByTestId('top-page')
export const getChip = (page, name) => page.getByRole('checkbox', { name, exact: true })
export const getNotesField = (page) => page.getByRole('textbox', { name: 'Notes' })
export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true })

export function addBiscuit (account, horseFields) {
  const client = account.addClient({ name: 'Hannah Pryce', location: 'Oak Farm' })
  return account.addHorse(client, { name: 'Biscuit', ...horseFields })
}

// photos is [[hoofPosition, hoofView, coat?], …].
export function addVisitWithPhotos (account, horse, fields, photos) {
  const visit = account.addVisit(horse, fields)
  photos.forEach(([hoofPosition, hoofView, coat], index) => {
    account.addMedia(visit, findSamplePhoto(hoofView, coat), { hoofPosition, capturedAt: visit.startedAt + index })
  })
  return visit
}

export async function listServerVisits (admin, account) {
  const snapshot = await admin.firestore.collection('visits').where('ownerId', '==', account.user.id).get()
  return snapshot.docs.map((document) => ({ id: document.id, ...document.data() }))
}

// From the visit's page and back to it. labels are the hoof and view to choose first.
export async function takePhoto (page, labels = []) {
  await getButton(page, 'Photo').click()
  for (const name of labels) await page.getByRole('radio', { name, exact: true }).click()
  await getButton(page, 'Take photo').click()
  await expect(getButton(page, 'View 1 photo')).toBeVisible()
  await getButton(page, 'Close').click()
}
