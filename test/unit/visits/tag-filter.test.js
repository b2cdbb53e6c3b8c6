import { hasEveryTag, listTagsInUse } from '#core/visits/tag-filter.js'

const horse = { tags: ['remedial'] }

test('a visit matches when the selected tags are split between it and its horse', () => {
  expect(hasEveryTag({ tags: ['front'] }, horse, ['front', 'remedial'])).toBe(true)
})

test('a visit does not match when one selected tag is missing', () => {
  expect(hasEveryTag({ tags: ['front'] }, horse, ['front', 'hind'])).toBe(false)
})

test('tags in use are listed once, most used first', () => {
  expect(listTagsInUse([{ tags: ['hind', 'front'] }, { tags: ['front'] }])).toEqual(['front', 'hind'])
})
