import { countDaysLeft, groupByDaysLeft, listDeletedItems } from '#core/deletion/deleted-items.js'
import { DAY_MS } from '#shared/limits.js'

import { buildClient, buildHorse, buildMedia, buildVisit, USER_ID } from '../../support/record-builders.js'

function listItems ({ clients = [buildClient()], horses = [buildHorse()], visits = [], media = [] }) {
  const visitsByHorseId = {}
  for (const visit of visits) visitsByHorseId[visit.horseId] = { ...visitsByHorseId[visit.horseId], [visit.id]: visit }
  return listDeletedItems({ clients, horses, visitsByHorseId, media, userId: USER_ID })
}

const buildDeletedVisit = (fields) => buildVisit({ workType: 'trim', deletedAt: 100, ...fields })

describe('listDeletedItems', () => {
  test('lists a client as one item that counts what went with it', () => {
    const items = listItems({
      clients: [buildClient({ deletedAt: 100 })],
      horses: [buildHorse({ deletedAt: 100 })],
      visits: [buildVisit(), buildVisit({ id: 'visit-2' })]
    })

    expect(items).toMatchObject([{ title: 'Sarah Whitlock', subtitle: 'Client · 1 horse · 2 visits' }])
  })

  test('lists a horse deleted before its client separately, behind that client', () => {
    const items = listItems({ clients: [buildClient({ deletedAt: 200 })], horses: [buildHorse({ deletedAt: 100 })] })

    expect(items).toMatchObject([
      { subtitle: 'Client', deletedAncestorName: null },
      { title: 'Bramble', deletedAncestorName: 'Sarah Whitlock' }
    ])
  })

  test('describes a visit by its horse, date and work', () => {
    expect(listItems({ visits: [buildDeletedVisit()] }))
      .toMatchObject([{ title: 'Visit to Bramble', subtitle: '12 Jan 2027 · Trim' }])
  })

  test('names the deleted visit above a photo', () => {
    const items = listItems({ visits: [buildDeletedVisit()], media: [buildMedia({ deletedAt: 50 })] })

    expect(items[1]).toMatchObject({ title: 'Photo', deletedAncestorName: 'the visit' })
  })

  test('omits a visit that was undone', () => {
    expect(listItems({ visits: [buildVisit({ deletedAt: 100 })] })).toEqual([])
  })

  test('omits a teammate’s deleted visit', () => {
    expect(listItems({ visits: [buildDeletedVisit({ ownerId: 'user-2' })] })).toEqual([])
  })

  test('lists the user’s visit to a teammate’s horse', () => {
    const items = listItems({ clients: [], horses: [buildHorse({ ownerId: 'user-2' })], visits: [buildDeletedVisit()] })

    expect(items).toMatchObject([{ title: 'Visit to Bramble', deletedAncestorName: null }])
  })

  test('omits a teammate’s deleted horse and everything under it', () => {
    const horses = [buildHorse({ ownerId: 'user-2', deletedAt: 200 })]

    expect(listItems({ clients: [], horses, visits: [buildDeletedVisit()], media: [buildMedia({ deletedAt: 100 })] }))
      .toEqual([])
  })
})

test.each([
  ['an unsent deletion', { deletedAt: 50 * DAY_MS, syncedAt: 0 }, 30],
  ['a deletion that reached the server 10 days ago', { deletedAt: 0, syncedAt: 40 * DAY_MS }, 20],
  ['a deletion that is due to be purged', { deletedAt: 0, syncedAt: 0 }, 0],
  ['a deletion stamped in the future', { deletedAt: 400 * DAY_MS, syncedAt: null }, 30]
])('countDaysLeft of %s', (title, record, expected) => {
  expect(countDaysLeft(record, 50 * DAY_MS)).toBe(expected)
})

test('groupByDaysLeft puts the group with the most days first', () => {
  const items = [10, 25, 10].map((dayIndex) => ({ record: { deletedAt: dayIndex * DAY_MS, syncedAt: null } }))

  expect(groupByDaysLeft(items, 30 * DAY_MS)).toEqual([
    { dayCount: 25, items: [items[1]] },
    { dayCount: 10, items: [items[0], items[2]] }
  ])
})
