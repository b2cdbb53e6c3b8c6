// The tag filter of Horse detail and Search.

// A visit matches when each selected tag is on the visit or on its horse.
export function hasEveryTag (visit, horse, selectedTags) {
  return selectedTags.every((tag) => visit.tags.includes(tag) || horse.tags.includes(tag))
}

// Returns the distinct values, most frequent first, then in order of first appearance.
export function sortByFrequency (values) {
  const countsByValue = new Map()
  for (const value of values) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1)
  return [...countsByValue.keys()].sort((first, second) => countsByValue.get(second) - countsByValue.get(first))
}

// records are visits, horses or both. Returns their tags, most used first.
export function listTagsInUse (records) {
  return sortByFrequency(records.flatMap((record) => record.tags))
}
