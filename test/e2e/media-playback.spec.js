// Assertions are on media time. Each is polled, so that a stall on a loaded machine costs a retry and not the test.

import { SAMPLE_VIDEOS } from '../../dev/sample-media/sample-media.js'
import { expect, test } from './support/fixtures.js'
import { addHorseWithTwoVideos, addOpenVisit, dragAcross, getButton, readPlayers } from './support/media.js'

const MAX_DRIFT_MS = 50
const POLL_OPTIONS = { intervals: [100] }

const chooseSpeed = (page, name) => page.getByRole('radio', { name }).click()
const readTimes = async (page) => (await readPlayers(page)).map((player) => player.timeMs)
const readPausedStates = async (page) => (await readPlayers(page)).map((player) => player.isPaused)

async function readOffset (page) {
  const [earlierMs, laterMs] = await readTimes(page)
  return laterMs - earlierMs
}

// The distance between the players, or Infinity unless both are playing and past minTimeMs.
async function readDriftWhilePlaying (page, minTimeMs) {
  const players = await readPlayers(page)
  const isPlaying = players.every((player) => !player.isPaused && player.timeMs > minTimeMs)
  return isPlaying ? Math.abs(players[0].timeMs - players[1].timeMs) : Infinity
}

// Media time elapsed per unit of wall-clock time, over the next 400 ms of media.
async function measureSpeed (page) {
  const [start] = await readPlayers(page)
  await expect.poll(async () => (await readTimes(page))[0], POLL_OPTIONS).toBeGreaterThan(start.timeMs + 400)
  const [end] = await readPlayers(page)
  return (end.timeMs - start.timeMs) / (end.now - start.now)
}

async function openCompare (account, openDevice) {
  const page = await openDevice(account, { path: addHorseWithTwoVideos(account).comparePath })
  await expect(getButton(page, 'Play')).toBeEnabled()
  return page
}

test('acceptance 5: at 0.25× a video plays at quarter speed', async ({ account, openDevice }) => {
  const { visit, visitPath } = addOpenVisit(account)
  account.addMedia(visit, SAMPLE_VIDEOS[1])
  const page = await openDevice(account, { path: visitPath })
  await page.getByRole('button', { name: /^Video · 0:06/ }).click()

  await chooseSpeed(page, '0.25×')
  await getButton(page, 'Play').click()

  await expect.poll(() => measureSpeed(page), POLL_OPTIONS).toBeCloseTo(0.25, 1)
})

test('acceptance 6: two videos play together, and pause stops both', async ({ account, openDevice }) => {
  const { horse } = addHorseWithTwoVideos(account)
  const page = await openDevice(account, { path: `/horses/${horse.id}` })
  await getButton(page, 'Compare videos').click()
  await chooseSpeed(page, '0.25×')

  await getButton(page, 'Play').click()
  await expect.poll(() => readDriftWhilePlaying(page, 500), POLL_OPTIONS).toBeLessThan(MAX_DRIFT_MS)
  await getButton(page, 'Pause').click()

  await expect.poll(() => readPausedStates(page)).toEqual([true, true])
  await expect.poll(async () => Math.abs(await readOffset(page))).toBeLessThan(MAX_DRIFT_MS)
})

test('a player that falls 300 ms behind catches up', async ({ account, openDevice }) => {
  const page = await openCompare(account, openDevice)
  await chooseSpeed(page, '0.25×')
  await getButton(page, 'Play').click()
  await expect.poll(async () => (await readTimes(page))[0], POLL_OPTIONS).toBeGreaterThan(400)

  await page.locator('video').first().evaluate((video) => { video.currentTime -= 0.3 })

  await expect.poll(() => readDriftWhilePlaying(page, 0), POLL_OPTIONS).toBeLessThan(MAX_DRIFT_MS)
})

test('the shorter video holds its last frame while the longer one finishes', async ({ account, openDevice }) => {
  const page = await openCompare(account, openDevice)

  await getButton(page, 'Play').click()

  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute('aria-valuetext', '0:06.00')
  await expect.poll(async () => (await readTimes(page)).map((timeMs) => Math.round(timeMs / 100))).toEqual([40, 60])
})

test('20 frames back and 20 forward leave the offset unchanged', async ({ account, openDevice }) => {
  const page = await openCompare(account, openDevice)
  for (let count = 0; count < 6; count++) await getButton(page, 'Later video: one frame on').click()
  await dragAcross(page.getByRole('slider', { name: 'Position' }), [0.4, 0.5])
  await getButton(page, 'Next frame').click()
  const positionMs = Number(await page.getByRole('slider', { name: 'Position' }).getAttribute('aria-valuenow'))

  for (const name of ['Previous frame', 'Next frame']) {
    for (let count = 0; count < 20; count++) await getButton(page, name).click()
  }

  await expect.poll(async () => (await readTimes(page)).map(Math.round)).toEqual([positionMs, positionMs + 100])
})
