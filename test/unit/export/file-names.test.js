import { createFileNamer, toSafeFileName } from '#core/export/file-names.js'

test.each([
  ['../a/b', 'a-b'],
  ['=SUM(A1)', 'SUM-A1'],
  ['Zoë’s Promise', 'Zoes-Promise'],
  ['two\nlines\\here', 'two-lines-here'],
  ['…', 'Unnamed']
])('toSafeFileName(%j) is %j', (text, expectedName) => {
  expect(toSafeFileName(text)).toBe(expectedName)
})

test('numbers a repeated name, ignoring case', () => {
  const getUniqueName = createFileNamer()

  expect([getUniqueName('Star', 'jpg'), getUniqueName('STAR', 'jpg')]).toEqual(['Star.jpg', 'STAR_2.jpg'])
})
