import { parseText } from './parse-text.js'

const buildCard = (lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n')
const readClient = (lines) => parseText(buildCard(lines)).clients[0]

test('reads an iPhone contact', () => {
  expect(readClient([
    'VERSION:3.0',
    'N:Pryce;Hannah;;;',
    'FN:Hannah Pryce',
    'item1.EMAIL;type=INTERNET;type=pref:Hannah@Example.com',
    'TEL;type=HOME;type=VOICE;type=pref:+1 555 010 0001',
    'TEL;type=CELL;type=VOICE:+1 555 010 0002',
    'item2.ADR;type=HOME:;;Oak Farm\\nMill Lane;Ludlow;;SY8 1AA;',
    'NOTE:Two cobs\\, one pony\\; ring first'
  ])).toMatchObject({
    name: 'Hannah Pryce',
    phone: '+1 555 010 0002',
    email: 'hannah@example.com',
    location: 'Oak Farm, Mill Lane, Ludlow, SY8 1AA',
    notes: 'Two cobs, one pony; ring first'
  })
})

test('decodes a quoted-printable name from Android', () => {
  expect(readClient(['VERSION:2.1', 'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Sch=C3=A4rer']).name).toBe('Schärer')
})

test('joins a quoted-printable name that continues on the next line', () => {
  expect(readClient(['FN;ENCODING=QUOTED-PRINTABLE:Sch=C3=', '=A4rer', 'TEL;CELL:07700900001']))
    .toMatchObject({ name: 'Schärer', phone: '07700900001' })
})

test('keeps the space at which a line is folded', () => {
  expect(readClient(['FN:Brook Riding', '  School']).name).toBe('Brook Riding School')
})

test('keeps a plain comma in a note', () => {
  expect(readClient(['FN:Ann', 'NOTE:Cash, on the day']).notes).toBe('Cash, on the day')
})

test('builds the name from its parts when there is no formatted name', () => {
  expect(readClient(['N:Lee;Ann;;;']).name).toBe('Ann Lee')
})

test('reports a contact without a name by its position', () => {
  expect(parseText(buildCard(['FN:Ann']) + buildCard(['TEL:07700900001'])).errors)
    .toEqual([{ rowNumber: 2, message: 'It has no client’s name.' }])
})

test('reports a quoted-printable name in a legacy encoding', () => {
  expect(parseText(buildCard(['FN;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:Sch=E4rer'])).errors[0].message)
    .toContain('isn’t UTF-8')
})

test('reports a contact that is cut short', () => {
  expect(parseText('BEGIN:VCARD\nFN:Ann L').errors[0].message).toContain('cut short')
})

test('takes a number labelled iPhone as the mobile', () => {
  expect(readClient(['FN:Ann', 'TEL;type=HOME:555 010 0001', 'TEL;type=IPHONE:555 010 0002']).phone)
    .toBe('555 010 0002')
})

test('reads an address whose label holds a colon', () => {
  expect(readClient(['FN:Ann', 'ADR;LABEL="Oak Farm: top yard":;;Oak Farm;Ludlow;;;']).location)
    .toBe('Oak Farm, Ludlow')
})

test('reads the properties after a photo', () => {
  expect(readClient(['PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQ', ' SkZJRg==', '', 'FN:Ann']).name).toBe('Ann')
})
