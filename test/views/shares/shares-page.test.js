import { screen } from '@testing-library/react-native'

import { DAY_MS } from '#shared/limits.js'

import { buildClient, buildHorse, DEFAULT_TIME } from '../../support/record-builders.js'
import { findHeading, press, renderApp } from '../../support/render-app.js'
import { buildShare } from '../../support/share-builder.js'

function renderShares (shares, { horse = buildHorse(), ...options } = {}) {
  const records = { clients: [buildClient()], horses: [horse], shares }
  return renderApp({ path: '/settings/shares', records, shareSheet: { shareLink: jest.fn() }, ...options })
}

async function revokeLink () {
  await press('Revoke vet link for Bramble')
  await press('Revoke link')
}

test('says how to make a first link', async () => {
  await renderShares([])

  expect(await findHeading('No links yet')).toBeOnTheScreen()
})

test('shows what a link holds, its expiry and its views', async () => {
  await renderShares([buildShare({ viewCount: 3 })])

  expect(await screen.findByText('1 visit · 1 file · No notes')).toBeOnTheScreen()
  expect(screen.getByText('Until 26 Jan · 3 views')).toBeOnTheScreen()
})

test('sends an active link again', async () => {
  const { services } = await renderShares([buildShare()])

  await press('Send again: vet link for Bramble')

  expect(services.shareSheet.shareLink).toHaveBeenCalledWith(expect.objectContaining({ url: buildShare().url }))
})

test('offers no action on an expired link', async () => {
  await renderShares([buildShare({ expiresAt: DEFAULT_TIME - DAY_MS })])

  expect(await screen.findByText('Expired 11 Jan 2027 · Not opened')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /link for Bramble/ })).toBeNull()
})

test('explains, in place of Send again, that a deleted horse’s link does not open', async () => {
  await renderShares([buildShare()], { horse: buildHorse({ deletedAt: DEFAULT_TIME }) })

  expect(await screen.findByText(/^Doesn’t open: this horse has been deleted/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Send again/ })).toBeNull()
})

test('explains that a former team’s link does not open', async () => {
  await renderShares([buildShare({ recipientType: 'team', teamId: 'team-1' })])

  expect(await screen.findByText('Doesn’t open: you’re no longer in that team.')).toBeOnTheScreen()
})

test('shows a link as revoked once the server has revoked it', async () => {
  const { services, server } = await renderShares([buildShare()])
  services.functionHandlers.revokeShare = ({ shareId }) => (
    server.putRecord('shares', buildShare({ id: shareId, revokedAt: DEFAULT_TIME }))
  )

  await revokeLink()

  expect(await screen.findByText('Revoked 12 Jan 2027 · Not opened')).toBeOnTheScreen()
})

test('says that a link still works when revoking it fails', async () => {
  await renderShares([buildShare()], { isOnline: false })

  await revokeLink()

  expect(await screen.findByText(/The link wasn’t revoked, so it still works/)).toBeOnTheScreen()
})
