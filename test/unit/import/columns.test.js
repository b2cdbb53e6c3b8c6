import { matchColumns } from '#core/import/columns.js'

import { parseLines } from './parse-text.js'

const listMeanings = (headings) => matchColumns(headings).map(({ meaning }) => meaning)

test.each([
  ['Owner’s name', 'clientName'], ['client_name', 'clientName'], ['Surname', 'lastName'], ['Mobile No.', 'mobile'],
  ['Owner Phone', 'phone'], ['Tel', 'phone'], ['E-mail', 'email'], ['Livery yard', 'yard'], ['Postcode', 'address'],
  ['Horse’s Name', 'horseName'], ['Age (years)', 'age'], ['Color', 'colour'], ['Shoeing type', 'shoeingType'],
  ['Date last shod', 'lastShodOn'], ['Price', null], ['Home Fax', null]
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

test('reads a list of horses in one cell', () => {
  expect(parseLines(['Client,Horses', 'Tom,"Pepper, Salt & Vinegar"']).clients[0].horses)
    .toMatchObject([{ name: 'Pepper' }, { name: 'Salt & Vinegar' }])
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
