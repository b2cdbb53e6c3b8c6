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

  test('keeps a note that is part of an earlier note', () => {
    expect(parseLines(['Owner,Notes', 'Tom,Never pays cash', 'Tom,pays cash']).clients[0].notes)
      .toBe('Never pays cash\npays cash')
  })

  test('keeps a repeated note once, whatever its case', () => {
    expect(parseLines(['Owner,Notes', 'Tom,Cash', 'Tom,CASH']).clients[0].notes).toBe('Cash')
  })
})

describe('an owner who is written once for several horses', () => {
  const LINES = [HEADER, 'Tom,07700 900103,Pepper', ',,Fig', ',,Clover']

  test('asks about the rows without an owner', () => {
    expect(parseLines(LINES).ownerQuestion).toEqual({ rowNumber: 3, horseName: 'Fig', clientName: 'Tom' })
  })

  test('reports those rows until the farrier agrees', () => {
    expect(parseLines(LINES).errors.map(({ rowNumber }) => rowNumber)).toEqual([3, 4])
  })

  test('gives their horses to the owner above once the farrier agrees', () => {
    expect(parseLines(LINES, { usesOwnerAbove: true }).clients)
      .toMatchObject([{ name: 'Tom', horses: [{ name: 'Pepper' }, { name: 'Fig' }, { name: 'Clover' }] }])
  })

  test.each([
    ['an empty row', ['', ',,Fig']],
    ['a row that cannot be used', ['Ann,,Star,stray cell', ',,Fig']],
    ['another phone number', [',07700 900999,Fig']]
  ])('does not carry the owner past %s', (description, lines) => {
    expect(parseLines([HEADER, 'Tom,07700 900103,Pepper', ...lines], { usesOwnerAbove: true }).clients)
      .toMatchObject([{ name: 'Tom', horses: [{ name: 'Pepper' }] }])
  })

  test.each(['""""', 'Ditto', 'as above'])('reads %s as the cell above', (mark) => {
    expect(parseLines([HEADER, 'Tom,07700 900103,Pepper', `${mark},${mark},Fig`]).clients)
      .toMatchObject([{ name: 'Tom', horses: [{ name: 'Pepper' }, { name: 'Fig' }] }])
  })

  test('keeps a horse called Ditto', () => {
    expect(parseLines([HEADER, 'Tom,,Pepper', 'Ann,,Ditto']).clients[1].horses).toMatchObject([{ name: 'Ditto' }])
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
    ['Tom,,tom ashby@example.com,,', 'Email “tom ashby@example.com”'],
    ['Total,,,6,', 'a total'],
    ['Total horses,,,6,', 'a total'],
    ['Updated: March,,,,', 'looks like a note'],
    ['Remember to order nails,,,,', 'looks like a note'],
    ['Ashby,Tom,,,Pepper,11', 'more cells than there are headings']
  ])('gives the reason for %s', (line, expectedMessage) => {
    expect(parseLines(['Owner,Phone,Email,Horse,Age', line]).errors)
      .toEqual([{ rowNumber: 2, message: expect.stringContaining(expectedMessage) }])
  })

  test('numbers rows as the spreadsheet does, counting the title and empty rows', () => {
    expect(parseLines(['My list', '', HEADER, '', ',,Pepper']).errors[0].rowNumber).toBe(5)
  })

  test.each(['Total Equine Ltd', 'Anna van der Berg', 'mary jane de souza'])('takes %s as a client', (name) => {
    expect(parseLines([HEADER, `${name},,`]).clients).toMatchObject([{ name }])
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

  test('matches a stored client to the namesake with their number, wherever it is in the file', () => {
    const { clients } = parseLines([
      'Owner,Phone,Email', 'Tom Ashby,,a@example.com', 'Tom Ashby,07700900103,b@example.com'
    ])

    expect(planImport(clients, stored).additions).toMatchObject([{ client: { email: 'a@example.com' } }])
  })

  test('matches a stored client without a number to the namesake with their horse', () => {
    const { clients } = parseLines([HEADER, 'Tom,07700 900001,Fig', 'Tom,07700 900002,Pepper'])

    expect(planImport(clients, { ...stored, storedClients: [buildClient({ name: 'Tom', phone: null })] }).additions)
      .toMatchObject([{ storedClient: null, horses: [{ name: 'Fig' }] }])
  })

  test('adds nothing the second time for namesakes that only a reference tells apart', () => {
    const { clients } = parseLines(['Client ID,Owner,Phone,Horse', '1,Tom,,', '2,Tom,07700 900103,Pepper'])
    const storedClients = [
      buildClient({ name: 'Tom', phone: '07700 900103' }), buildClient({ id: 'client-2', name: 'Tom', phone: null })
    ]

    expect(planImport(clients, { ...stored, storedClients }).additions).toEqual([])
  })
})
