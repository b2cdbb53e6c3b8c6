// Caches a function of one primitive. A list repeats most of its values, so each distinct one is read only once.
export function memoize (compute) {
  const results = new Map()
  return (value) => {
    if (!results.has(value)) results.set(value, compute(value))
    return results.get(value)
  }
}
