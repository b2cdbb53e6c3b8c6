import { screen } from '@testing-library/react-native'

import { createUserError } from '#core/errors.js'
import { editRecord } from '#core/records/commands.js'
import { DAY_MS } from '#shared/limits.js'

import {
  buildClient, buildHorse, buildMedia, buildTeam, buildVisit, DEFAULT_TIME
} from '../../support/record-builders.js'
import { fillField, findHeading, flushUpdates, press, renderApp } from '../../support/render-app.js'

const EARLIER_VISIT = { id: 'visit-2', startedAt: Date.parse('2026-12-01T09:00Z') }
const VOICE_NOTE = buildMedia({ id: 'voice-1', kind: 'audio', contentType: 'audio/mp4', capturedAt: DEFAULT_TIME + 1 })
const SHARE_FIELDS = {
  url: 'https://share.example.com/token', horseName: 'Bramble', createdAt: DEFAULT_TIME, revokedAt: null
}

async function renderShareCreate ({ query = '', team, ...records } = {}) {
  const createShare = jest.fn((input) => ({ ...input, ...SHARE_FIELDS, expiresAt: DEFAULT_TIME + 14 * DAY_MS }))
  const app = await renderApp({
    path: `/horses/horse-1/share${query}`,
    team,
    records: {
      clients: [buildClient()],
      horses: [buildHorse()],
      visits: [buildVisit(), buildVisit(EARLIER_VISIT)],
      media: [buildMedia(), VOICE_NOTE],
      ...records
    },
    functionHandlers: { createShare },
    shareSheet: { shareLink: jest.fn() }
  })
  await screen.findByRole('button', { name: 'Create link' })

  async function createLink () {
    await press('Create link')
    await findHeading('Your link is ready')
    return createShare.mock.lastCall[0]
  }

  return { ...app, createShare, createLink }
}

test('defaults to every visit without voice notes, for a client, for 14 days, with notes off', async () => {
  const { createLink } = await renderShareCreate()

  expect(await createLink()).toEqual({
    horseId: 'horse-1',
    visitIds: ['visit-1', 'visit-2'],
    mediaIds: ['media-1'],
    recipientType: 'client',
    expiryDays: 14,
    includeNotes: false
  })
})

test('hands the link to the share sheet', async () => {
  const { services, createLink } = await renderShareCreate()

  await createLink()

  expect(services.shareSheet.shareLink)
    .toHaveBeenCalledWith({ url: SHARE_FIELDS.url, message: 'Farrier records for Bramble, open until 26 January:' })
})

test('starts a former owner’s visit unticked', async () => {
  await renderShareCreate({ visits: [buildVisit(), buildVisit({ ...EARLIER_VISIT, clientId: 'client-2' })] })

  expect(screen.getByRole('checkbox', { name: '1 Dec 2026, Former owner' })).not.toBeChecked()
})

test('ticks only the visit that it was opened from', async () => {
  const { createLink } = await renderShareCreate({ query: '?visitId=visit-2' })

  expect(await createLink()).toMatchObject({ visitIds: ['visit-2'], mediaIds: [] })
})

test('ticks only the photo that it was opened from', async () => {
  const { createLink } = await renderShareCreate({ query: '?visitId=visit-1&mediaId=media-1' })

  expect(await createLink()).toMatchObject({ visitIds: [], mediaIds: ['media-1'] })
})

test('shares a voice note once it is ticked', async () => {
  const { createLink } = await renderShareCreate()
  await press('Choose media from 12 Jan 2027')
  await press(/^Voice note/, 'checkbox')

  expect(await createLink()).toMatchObject({ mediaIds: ['media-1', 'voice-1'] })
})

test('marks a video that may have sound', async () => {
  await renderShareCreate({ media: [buildMedia({ kind: 'video', hasAudio: true })] })

  expect(await screen.findByText('Video may have sound')).toBeOnTheScreen()
})

test('marks a video that may have sound among the visits that are not shown', async () => {
  const visits = [1, 2, 3, 4].map((number) => (
    buildVisit({ id: `visit-${number}`, startedAt: DEFAULT_TIME + number, hasMedia: number === 1 })
  ))

  await renderShareCreate({ visits, media: [buildMedia({ kind: 'video', hasAudio: true })] })

  expect(await screen.findByText('1 video may have sound')).toBeOnTheScreen()
})

test('offers a teammate only their own visits', async () => {
  const { createLink } = await renderShareCreate({
    team: buildTeam({ sharedHorseIds: ['horse-1'] }),
    horses: [buildHorse({ ownerId: 'user-2', teamId: 'team-1' })],
    visits: [buildVisit({ horseOwnerId: 'user-2' }), buildVisit({ ...EARLIER_VISIT, ownerId: 'user-2' })]
  })

  expect(await createLink()).toMatchObject({ visitIds: ['visit-1'] })
})

test('offers no team link to a farrier without a team', async () => {
  await renderShareCreate()

  expect(screen.queryByRole('radio', { name: 'Team' })).toBeNull()
})

test('refuses an expiry over 90 days', async () => {
  const { createShare } = await renderShareCreate()
  await press('Other', 'radio')
  await fillField('Number of days', '91')

  await press('Create link')

  expect(await screen.findByText('Enter a whole number from 1 to 90.')).toBeOnTheScreen()
  expect(createShare).not.toHaveBeenCalled()
})

test('keeps the selection until the signal returns', async () => {
  const { services, createLink } = await renderShareCreate()
  await flushUpdates(() => services.network.set({ isOnline: false }))
  await press(/^12 Jan 2027/, 'checkbox')
  expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled()

  await flushUpdates(() => services.network.set({ isOnline: true }))

  expect(await createLink()).toMatchObject({ visitIds: ['visit-2'] })
})

test('sends an unsent edit before it asks for the link', async () => {
  const { dispatch, server, createShare, createLink } = await renderShareCreate()
  const buildShare = createShare.getMockImplementation()
  let notesOnServer
  createShare.mockImplementation((input) => {
    notesOnServer = server.getRecord('visits', 'visit-1').notes
    return buildShare(input)
  })
  const edit = { collection: 'visits', record: buildVisit(), changes: { notes: 'Just typed' }, isTyping: true }
  await flushUpdates(() => dispatch(editRecord(edit)))

  await createLink()

  expect(notesOnServer).toBe('Just typed')
})

test('shows why the server refused', async () => {
  const { createShare } = await renderShareCreate()
  createShare.mockRejectedValue(createUserError('not-found', 'Something you ticked has been deleted.'))

  await press('Create link')

  expect(await screen.findByText('Something you ticked has been deleted.')).toBeOnTheScreen()
})
