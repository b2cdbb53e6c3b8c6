import { planImport } from '#core/import/plan-import.js'

import { buildClient, buildHorse } from '../../support/record-builders.js'
import { parseLines } from './parse-text.js'

const HEADER = 'Owner,Phone,Horse'

describe('grouping', () => {
  test('joins the rows of one client, however the number is spelled', () => {
    const { clients } = parseLines([HEADER, 'Tom Ashby,07700 900103,Pepper', 'TOM ASHBY,+447700900103,Fig'])

    expect(clients).toMatchObject([{ name: 'Tom Ashby', horses: [{ name: 'Pepper' }, { name: 'Fig' }] }])
  })

  test('joins a row without a number to the only client of that name', () => {
    expect(parseLines([HEADER, 'Tom,,Pepper', 'Tom,07700 900103,Fig']).clients).toHaveLength(1)
  })

  test('keeps namesakes with different numbers apart', () => {
    expect(parseLines([HEADER, 'Tom,07700 900103,Pepper', 'Tom,07700 900104,Fig']).clients).toHaveLength(2)
  })

  test('reports a row that could belong to either namesake', () => {
    const { errors } = parseLines([HEADER, 'Tom,,Star', 'Tom,07700 900103,Pepper', 'Tom,07700 900104,Fig'])

    expect(errors).toEqual([{ rowNumber: 2, message: expect.stringContaining('More than one client is called Tom') }])
  })

  test('adds a repeated row once', () => {
    expect(parseLines([HEADER, 'Tom,,Pepper', 'Tom,,Pepper']).clients[0].horses).toHaveLength(1)
  })
})

describe('rows that cannot be used', () => {
  test.each([
    [',,,Pepper,', 'no client’s name'],
    [`${'x'.repeat(81)},,,,`, '80 characters'],
    ['Tom,,tom@,,', 'Email “tom@”'],
    ['Tom,,,Pepper,51', 'from 0 to 50'],
    ['Tom,,,Pepper,3.5', 'Age “3.5”'],
    ['Tom,,,,12', 'no horse’s name'],
    ['Tom,4.47701E+11,,,', 'Format the column as text'],
    ['Ashby,Tom,,,Pepper,11', 'more cells than there are headings']
  ])('gives the reason for %s', (line, expectedMessage) => {
    expect(parseLines(['Owner,Phone,Email,Horse,Age', line]).errors)
      .toEqual([{ rowNumber: 2, message: expect.stringContaining(expectedMessage) }])
  })

  test('numbers rows as the spreadsheet does, counting the title and empty rows', () => {
    expect(parseLines(['My list', '', HEADER, '', ',,Pepper']).errors[0].rowNumber).toBe(5)
  })

  test('keeps the other rows', () => {
    expect(parseLines([HEADER, ',,Pepper', 'Ann,,Fig']).clients).toMatchObject([{ name: 'Ann' }])
  })
})

describe('dates', () => {
  const parseDates = (dates, options) => parseLines(
    ['Owner;Horse;Last shod', ...dates.map((date, index) => `Tom;Horse ${index};${date}`)], options
  )
  const getFirstDate = ({ clients }) => clients[0].horses[0].lastShodOn

  test.each([
    '2026-04-23', '23/04/2026', '4/23/26', '23.4.2026', '23 Apr 2026', '23-Apr-26', 'April 23, 2026',
    'Thursday 23rd April 2026', '2026-04-23T09:30:00', '46135'
  ])('reads %s', (text) => {
    expect(getFirstDate(parseDates([text]))).toBe('2026-04-23')
  })

  test('asks about a date that no other row settles', () => {
    expect(parseDates(['03/04/2026']).dateQuestion)
      .toEqual({ rowNumber: 2, text: '03/04/2026', dayFirst: '2026-04-03', monthFirst: '2026-03-04' })
  })

  test('leaves that date empty until it is answered', () => {
    expect(getFirstDate(parseDates(['03/04/2026']))).toBeNull()
  })

  test('follows the answer', () => {
    expect(getFirstDate(parseDates(['03/04/2026'], { dateOrder: 'monthFirst' }))).toBe('2026-03-04')
  })

  test('follows the order that another row shows', () => {
    expect(getFirstDate(parseDates(['03/04/2026', '25/04/2026']))).toBe('2026-04-03')
  })

  test('asks when other rows show both orders', () => {
    expect(parseDates(['03/04/2026', '25/04/2026', '04/25/2026']).dateQuestion).toMatchObject({ rowNumber: 2 })
  })

  test('reports a date that does not exist', () => {
    expect(parseDates(['31/02/2026']).errors[0].message).toContain('Last shod “31/02/2026”')
  })
})

describe('records that the account already holds', () => {
  const stored = {
    storedClients: [buildClient({ name: 'Tom Ashby', phone: '07700 900103' })],
    storedHorses: [buildHorse({ name: 'Pepper' })]
  }
  const planLine = (line) => planImport(parseLines([HEADER, line]).clients, stored)

  test('adds nothing for a stored client and horse', () => {
    expect(planLine('Tom Ashby,07700900103,Pepper')).toEqual({ additions: [], unchangedClientCount: 1 })
  })

  test('adds a new horse to the stored client', () => {
    expect(planLine('Tom Ashby,,Fig').additions)
      .toMatchObject([{ storedClient: { id: 'client-1' }, horses: [{ name: 'Fig' }] }])
  })

  test('adds a namesake with another number as a new client', () => {
    expect(planLine('Tom Ashby,07700 900999,Pepper').additions).toMatchObject([{ storedClient: null }])
  })
})
