import { DAY_MS } from '#shared/limits.js'

import { Account } from '../../dev/sample-data/account.js'
import { restartApp, setControls } from '../e2e/support/device.js'
import { expect, test } from '../e2e/support/fixtures.js'
import { getButton } from '../e2e/support/media.js'
import { addInvitation, addTeamWithSharedHorse } from '../e2e/support/teams.js'
import { captureScreen } from './support/capture-screen.js'

const TEAM_PATH = '/settings/team'
const HORSES_PATH = '/settings/team/horses'

// Holds matching requests open, so that the screen stays in its loading state.
const stallRequests = (page, pattern) => page.context().route(pattern, () => {})

test('no team', async ({ account, openDevice }) => {
  const page = await openDevice(account, { path: TEAM_PATH })

  await captureScreen(page, 'team-empty')
  await getButton(page, 'Create a team').click()
  await captureScreen(page, 'team-create')
})

test('received invitations', async ({ account, openDevice }) => {
  addInvitation(account, { id: `a-${account.user.id}`, expiresAt: Date.now() + 5 * DAY_MS })
  addInvitation(account, {
    id: `b-${account.user.id}`, teamName: 'Vale Forge', invitedByName: 'Rhys Lowe', expiresAt: Date.now() - 1
  })
  const page = await openDevice(account)

  await expect(getButton(page, 'View')).toBeVisible()
  await captureScreen(page, 'today-invitation')
  await getButton(page, 'View').click()
  await captureScreen(page, 'team-invitation')
})

test('the owner’s team', async ({ account, openDevice }) => {
  // These two are only listed and never saved, so their addresses need not be unique.
  const members = [
    new Account({ displayName: 'Alex Reid', email: 'alex@example.com' }),
    new Account({ displayName: 'Síle O’Neill', email: 'sile@example.com' })
  ]
  const team = account.addTeam({ name: 'Carter Farriery', members })
  account.addHorse(account.addClient(), { teamId: team.id })
  account.addHorse(account.addClient())
  addInvitation(account, { email: 'jo@example.com' })
  addInvitation(account, { email: 'gareth.lloyd@penybryn-farriery.example.com', expiresAt: Date.now() - 1 })
  const page = await openDevice(account, { path: TEAM_PATH })

  await expect(page.getByText('Alex Reid')).toBeVisible()
  await captureScreen(page, 'team-owner')
  await getButton(page, 'Remove Alex Reid').click()
  await captureScreen(page, 'team-remove')
  await getButton(page, 'Cancel').click()
  await getButton(page, 'Invite a farrier').click()
  await page.getByLabel('Email').fill('jo@example')
  await getButton(page, 'Send invitation').click()
  await captureScreen(page, 'team-invite-error')
})

test('a member’s team: loading, failed and offline', async ({ account, openDevice }) => {
  const { apprentice } = addTeamWithSharedHorse(account)
  await account.save()
  const page = await openDevice(apprentice, { path: TEAM_PATH })
  await expect(page.getByText('Alex Reid (you)')).toBeVisible()
  await captureScreen(page, 'team-member')

  await stallRequests(page, /:runQuery/)
  await restartApp(page, TEAM_PATH)
  await expect(page.getByRole('progressbar')).toBeVisible()
  await captureScreen(page, 'team-loading')

  await page.context().route(/:runQuery/, (route) => route.abort())
  await restartApp(page, TEAM_PATH)
  await expect(page.getByRole('alert')).toBeVisible()
  await captureScreen(page, 'team-error')

  await setControls(page, { isOffline: true })
  await captureScreen(page, 'team-offline')
})

test('sharing horses', async ({ account, openDevice }) => {
  const { client, horse } = addTeamWithSharedHorse(account)
  const school = account.addClient({ name: 'Brook Riding School and Therapeutic Centre', location: 'Brook End' })
  for (const name of ['Monty', 'Pepper', 'Rowan', 'Zoë’s Promise']) account.addHorse(client, { name })
  account.addHorse(school, { name: 'Llanarth Prince of Wales the Third of Upper Bryn-y-Castell' })
  const page = await openDevice(account, { path: HORSES_PATH })

  await page.getByRole('checkbox', { name: /^Monty/ }).click()
  await captureScreen(page, 'team-horses')
  await page.context().route(/setHorseSharing/, (route) => route.abort())
  await getButton(page, 'Share 1 horse').click()
  await expect(page.getByText(/couldn’t be reached/)).toBeVisible()
  await captureScreen(page, 'team-horses-error')
  await stallRequests(page, /setHorseSharing/)
  await getButton(page, 'Share 1 horse').click()
  await captureScreen(page, 'team-horses-saving')

  await setControls(page, { isOffline: true })
  await restartApp(page, HORSES_PATH)
  await page.getByRole('searchbox').fill('dobbin')
  await captureScreen(page, 'team-horses-offline')
  await restartApp(page, `/horses/${horse.id}/edit`)
  await page.getByRole('switch', { name: 'Share with team' }).scrollIntoViewIfNeeded()
  await captureScreen(page, 'team-sharing-switch-offline')
})

test('no horses to share', async ({ account, openDevice }) => {
  account.addTeam({ name: 'Carter Farriery' })

  await captureScreen(await openDevice(account, { path: HORSES_PATH }), 'team-horses-empty')
})
