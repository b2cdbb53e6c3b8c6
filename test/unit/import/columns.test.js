import { matchColumns } from '#core/import/columns.js'

import { parseLines } from './parse-text.js'

const listMeanings = (headings) => matchColumns(headings).map(({ meaning }) => meaning)

test.each([
  ['Owner’s name', 'clientName'], ['client_name', 'clientName'], ['Surname', 'lastName'], ['Mobile No.', 'mobile'],
  ['Owner Phone', 'phone'], ['Tel', 'phone'], ['E-mail', 'email'], ['Livery yard', 'yard'], ['Postcode', 'address'],
  ['Horse’s Name', 'horseName'], ['Age (years)', 'age'], ['Color', 'colour'], ['Shoeing type', 'shoeingType'],
  ['Date last shod', 'lastShodOn'], ['Price', null], ['Home Fax', null], ['Horse / Pony', 'horseName'],
  ['Breed or type', 'breed'], ['Yard/Address', 'yard'], ['Horse(s)', 'horseNames'], ['Contact No.', 'phone'],
  ['Company Main Phone', 'phone'], ['Home Country/Region', null]
])('matches the heading %s to %s', (heading, expectedMeaning) => {
  expect(listMeanings([heading])).toEqual([expectedMeaning])
})

test('takes Name as the horse when another column names the owner', () => {
  expect(listMeanings(['Name', 'Owner'])).toEqual(['horseName', 'clientName'])
})

test('takes Name as the client when another column names the horse', () => {
  expect(listMeanings(['Name', 'Horse'])).toEqual(['clientName', 'horseName'])
})

test('joins first and last names', () => {
  expect(parseLines(['Last name,First name', 'Ashby,Tom']).clients[0].name).toBe('Tom Ashby')
})

test('takes the mobile of several numbers', () => {
  expect(parseLines(['Name,Phone,Mobile', 'Tom,01632 960001,07700 900103']).clients[0].phone).toBe('07700 900103')
})

test('takes the mobile of two numbers in one cell', () => {
  expect(parseLines(['Name,Phone', 'Tom,01632 960001 / 07700 900103']).clients[0].phone).toBe('07700 900103')
})

test('takes the phone number, not a row number beside it', () => {
  expect(parseLines(['Number,Name,Phone', '1,Tom,01632 960001']).clients[0].phone).toBe('01632 960001')
})

test('does not take a number that Google labels as a fax', () => {
  expect(parseLines([
    'Name,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value', 'Ann,Work Fax,01632 960001,Home,01632 960002'
  ]).clients[0].phone).toBe('01632 960002')
})

test('removes the invisible direction marks around a pasted number', () => {
  expect(parseLines(['Name,Phone', 'Tom,\u202a+44 7700 900103\u202c']).clients[0].phone).toBe('+44 7700 900103')
})

test.each([
  ['tom@example.com; sue@example.com', 'tom@example.com'],
  ['Tom Ashby <tom@example.com>', 'tom@example.com'],
  ['no email', null],
  ['/o=ExchangeLabs/ou=Exchange/cn=tom', null]
])('reads the email cell %s as %s', (text, expectedEmail) => {
  expect(parseLines(['Name,Email', `Tom,${text}`]).clients).toMatchObject([{ email: expectedEmail }])
})

test('prefers the home address to the business address before it', () => {
  expect(parseLines(['Name,Business Street,Home Street', 'Ann,1 High St,Oak Farm']).clients[0].location)
    .toBe('Oak Farm')
})

test.each([
  ['20+', 20], ['approx. 12', 12], ['12ish', 12], ['rising 5', 4], ['6 months', 0], ['18 mths', 1], ['TBC', null]
])('reads the age %s as %s', (text, expectedAge) => {
  expect(parseLines(['Name,Horse,Age', `Tom,Fig,${text}`]).clients).toMatchObject([{ horses: [{ age: expectedAge }] }])
})

test.each(['Pepper, Fig', 'Pepper / Fig', 'Pepper & Fig', 'Pepper and Fig'])('reads the list of horses %s', (text) => {
  expect(parseLines(['Client,Horses', `Tom,"${text}"`]).clients[0].horses)
    .toMatchObject([{ name: 'Pepper' }, { name: 'Fig' }])
})

test('gives each listed horse its own age', () => {
  expect(parseLines(['Client,Horses,Age', 'Tom,"Pepper, Fig","11, 4"']).clients[0].horses)
    .toMatchObject([{ age: 11 }, { age: 4 }])
})

test('gives each listed horse the whole handling note', () => {
  expect(parseLines(['Client,Horses,Handling', 'Tom,"Pepper, Fig","Kicks, bites"']).clients[0].horses)
    .toMatchObject([{ handlingNotes: 'Kicks, bites' }, { handlingNotes: 'Kicks, bites' }])
})

test('gives each numbered horse the columns that follow it', () => {
  expect(parseLines(['Client,Horse 1,Age 1,Horse 2,Age 2', 'Tom,Pepper,11,Fig,4 yrs']).clients[0].horses)
    .toMatchObject([{ name: 'Pepper', age: 11 }, { name: 'Fig', age: 4 }])
})

test('reads a Google Contacts export', () => {
  const { clients } = parseLines([
    'First Name,Middle Name,Last Name,Organization Name,Notes,Labels,E-mail 1 - Label,E-mail 1 - Value,' +
      'Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value,Address 1 - Label,Address 1 - Formatted,' +
      'Address 1 - Street,Address 1 - City',
    'Ann,,Lee,,Two cobs,* myContacts,Home,ann@example.com ::: a@example.org,Home,+1 555 010 0001,Mobile,' +
      '+1 555 010 0002,Home,"Oak Farm\nLudlow",Oak Farm,Ludlow'
  ])

  expect(clients).toMatchObject([{
    name: 'Ann Lee', phone: '+1 555 010 0002', email: 'ann@example.com', location: 'Oak Farm, Ludlow', notes: 'Two cobs'
  }])
})

test('reads an Outlook export', () => {
  const { clients } = parseLines([
    'First Name,Middle Name,Last Name,Title,E-mail Address,Home Phone,Business Phone,Mobile Phone,Home Fax,Company,' +
      'Home Street,Home City,Home Postal Code,Business Street,Notes',
    'Ann,,Lee,Mrs,ann@example.com,01632 960001,,07700 900001,01632 960002,,Oak Farm,Ludlow,SY8 1AA,1 High St,',
    ',,,,,,01632 960105,,,Brook Riding School,,,,Brook End,'
  ])

  expect(clients).toMatchObject([
    { name: 'Ann Lee', phone: '07700 900001', email: 'ann@example.com', location: 'Oak Farm, Ludlow, SY8 1AA' },
    { name: 'Brook Riding School', phone: '01632 960105', location: 'Brook End' }
  ])
})
