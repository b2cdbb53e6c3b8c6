import { scalePoints } from '#core/hooves/chart-scale.js'
import {
  groupPhotosByView, listHoofPhotos, listHoofVisits, listMeasurements, pickPhotoPair
} from '#core/hooves/hoof-history.js'
import { TOE_LENGTH_SCHEMAS } from '#core/hooves/toe-length.js'
import { formatToeLength } from '#shared/measurements.js'

import { buildMedia, buildVisit } from '../../support/record-builders.js'

const january = buildVisit({ id: 'january', workPerformedOn: '2027-01-12', lfDorsalAngleDegrees: 53 })
const december = buildVisit({ id: 'december', workPerformedOn: '2026-12-01', rfDorsalAngleDegrees: 55 })
const october = buildVisit({ id: 'october', workPerformedOn: '2026-10-20', lfDorsalAngleDegrees: 50 })
const visits = [january, december, october]

function buildPhoto (id, visit, fields) {
  return buildMedia({ id, visitId: visit.id, kind: 'photo', hoofPosition: 'LF', hoofView: 'lateral', ...fields })
}

const listMediaIds = (photos) => photos.map(({ media }) => media.id)

test('a photo that was added later is ordered by its visit', () => {
  const media = [buildPhoto('late', october, { capturedAt: 2 }), buildPhoto('new', january, { capturedAt: 1 })]
  expect(listMediaIds(listHoofPhotos(visits, media, 'LF'))).toEqual(['new', 'late'])
})

test('another hoof’s photos, videos and marked-up copies are left out', () => {
  const media = [
    buildPhoto('other-hoof', january, { hoofPosition: 'RF' }),
    buildPhoto('video', january, { kind: 'video' }),
    buildPhoto('copy', january, { kind: 'annotation' })
  ]
  expect(listHoofPhotos(visits, media, 'LF')).toEqual([])
})

test('photos are grouped by view, with unlabelled views last', () => {
  const media = [buildPhoto('none', january, { hoofView: null }), buildPhoto('sole', october, { hoofView: 'solar' })]
  const groups = groupPhotosByView(listHoofPhotos(visits, media, 'LF'))
  expect(groups.map(({ hoofView }) => hoofView)).toEqual(['solar', null])
})

test('measurements are listed oldest first, without unmeasured visits', () => {
  expect(listMeasurements(visits, 'LF', 'dorsalAngleDegrees')).toEqual([
    { id: 'october', date: '2026-10-20', value: 50 },
    { id: 'january', date: '2027-01-12', value: 53 }
  ])
})

test('a hoof’s visits are those that record something for it', () => {
  expect(listHoofVisits(visits, 'RF')).toEqual([december])
})

test('a toe length typed in inches reads back unchanged', () => {
  expect(formatToeLength(TOE_LENGTH_SCHEMAS.in.parse('3,25'), 'in')).toBe('3.25 in')
})

test('a toe length out of range is refused with the range in the typed unit', () => {
  expect(TOE_LENGTH_SCHEMAS.in.safeParse('85').error.issues[0].message).toBe('Enter a value from 0.99 to 7.87 in.')
})

test.each(['0.99', '7.87'])('the limit of %s in is a valid length in millimetres', (text) => {
  expect(TOE_LENGTH_SCHEMAS.mm.safeParse(TOE_LENGTH_SCHEMAS.in.parse(text)).success).toBe(true)
})

describe('the compared pair', () => {
  const photos = listHoofPhotos(visits, [
    buildPhoto('january-2', january, { capturedAt: 2 }),
    buildPhoto('january-1', january, { capturedAt: 1 }),
    buildPhoto('december', december),
    buildPhoto('october', october)
  ], 'LF')

  test.each([
    ['starts as the newest photos of the last two visits', [], ['december', 'january-2']],
    ['sets one picked photo beside the newest', ['october'], ['october', 'january-2']],
    ['holds the last two picks, oldest first', ['december', 'october', 'january-1'], ['october', 'december']],
    ['ignores a pick that has been deleted', ['deleted'], ['december', 'january-2']]
  ])('%s', (_, pickedIds, expectedIds) => {
    expect(listMediaIds(pickPhotoPair(photos, pickedIds))).toEqual(expectedIds)
  })
})

describe('the chart scale', () => {
  const buildPoints = (valuesByDate) => Object.entries(valuesByDate).map(([date, value]) => ({ date, value }))

  test('spaces points by time, not by count', () => {
    const { positions } = scalePoints(buildPoints({ '2027-01-01': 50, '2027-01-02': 51, '2027-01-05': 52 }), 6)
    expect(positions.map(({ x }) => x)).toEqual([0, 0.25, 1])
  })

  test('covers at least minSpan when the value never changes', () => {
    expect(scalePoints(buildPoints({ '2027-01-01': 52, '2027-02-01': 52 }), 6)).toMatchObject({ min: 49, max: 55 })
  })

  test('widens to whole numbers that hold every value', () => {
    expect(scalePoints(buildPoints({ '2027-01-01': 44.5, '2027-02-01': 58 }), 6)).toMatchObject({ min: 44, max: 58 })
  })
})
