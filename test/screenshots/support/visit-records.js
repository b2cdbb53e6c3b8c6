// The records of the design's Today, Horse detail and Visit screens, on Tuesday 12 January 2027 at 10:42.

import { addBiscuit, addVisitWithPhotos } from '../../e2e/support/visits.js'
import { restartApp, setControls } from '../../e2e/support/device.js'

export const NOW = Date.parse('2027-01-12T10:42Z')
export const LONG_HORSE_NAME = 'Ballyvaughan Midnight Serenade of the Western Isles the III'
export const LONG_CLIENT_NAME = 'The Honourable Alexandra Featherstonehaugh-Cholmondeley Riding for the Disabled'
export const MANY_TAGS = Array.from({ length: 40 }, (_, index) => `tag number ${index + 1}`)

export const parseTime = (text) => Date.parse(`${text}Z`)

export async function openDeviceAtNow (openDevice, account, { path, controls } = {}) {
  const page = await openDevice(account)
  await setControls(page, { clockOffsetMs: NOW - Date.now(), ...controls })
  await restartApp(page, path)
  return page
}

const EARLIER_VISITS = [
  ['2026-06-16', 'trim', 'Shoes off for the summer', 49, 93],
  ['2026-07-28', 'fronts', 'Back in fronts', 50, 91],
  ['2026-09-08', 'fronts', 'Heels low, eased the breakover', 49.5, 92],
  ['2026-10-20', 'fronts', 'Toe brought back', 51.5, 87],
  ['2026-12-01', 'refit', 'Packed the frog', 52.5, 85]
]

// Returns { horse, lastVisit }.
export function addBiscuitWithHistory (account, horseFields) {
  const horse = addBiscuit(account, {
    breed: 'Welsh Section D',
    age: 14,
    colour: 'Bay',
    shoeingType: 'Fronts only',
    tags: ['remedial', 'front'],
    handlingNotes: 'Leans on the left hind. Do it last.',
    ...horseFields
  })
  const visits = EARLIER_VISITS.map(([date, workType, notes, lfDorsalAngleDegrees, lfToeLengthMm], index) => {
    const fields = { startedAt: parseTime(`${date}T09:20`), workType, notes, lfDorsalAngleDegrees, lfToeLengthMm }
    const shoes = workType === 'trim' ? {} : { lfShoeType: 'Concave', rfShoeType: 'Concave' }
    const findings = index >= 2 ? { lfConditionIds: ['thrush'] } : { tags: ['hind'] }
    const photos = [['LF', 'solar'], ['LF', 'lateral']]
    if (index === 4) photos.push(['RF', 'dorsal'], ['LH', 'solar'], ['RH', 'lateral'])
    return addVisitWithPhotos(account, horse, { ...fields, ...shoes, ...findings }, photos)
  })
  return { horse, lastVisit: visits.at(-1) }
}

export function addOpenVisitWithPhotos (account, horse) {
  const fields = {
    startedAt: parseTime('2027-01-12T10:18'),
    endedAt: null,
    lfConditionIds: ['thrush'],
    notes: 'Frog drier than last time. Owner to keep picking out daily.',
    tags: ['front']
  }
  const photos = [['RF', 'lateral'], ['RF', 'dorsal'], ['LF', 'solar'], ['LF', 'lateral']]
  return addVisitWithPhotos(account, horse, fields, photos)
}

export function addWorkingDay (account) {
  const { horse } = addBiscuitWithHistory(account)
  addOpenVisitWithPhotos(account, horse)

  const jo = account.addClient({ name: 'Jo Whitaker', location: 'Oak Farm' })
  const buildTimes = (start, end) => (
    { startedAt: parseTime(`2027-01-12T${start}`), endedAt: parseTime(`2027-01-12T${end}`) }
  )
  addVisitWithPhotos(account, account.addHorse(jo, { name: 'Monty' }), buildTimes('09:20', '10:09'), [['LF', 'solar']])
  const zoeFields = { ...buildTimes('08:05', '08:58'), rfConditionIds: ['cracks'], tags: ['remedial'] }
  addVisitWithPhotos(account, account.addHorse(jo, { name: 'Zoë’s Promise' }), zoeFields, [['RF', 'dorsal']])

  const addDueHorse = (name, clientName, lastShodOn) => (
    account.addHorse(account.addClient({ name: clientName, location: 'Mill Lane' }), { name, lastShodOn })
  )
  addDueHorse('Pepper', 'Tom Ashby', '2026-11-27')
  addDueHorse('Rowan', 'Síle O’Neill', '2026-12-03')
}
