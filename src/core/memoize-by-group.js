const NO_ROWS = Object.freeze({})

// Returns a function of a group (id → row, or undefined) that calls derive(rows) once per group object.
export function memoizeByGroup (derive) {
  const results = new WeakMap()
  return (group = NO_ROWS) => {
    if (!results.has(group)) results.set(group, derive(Object.values(group)))
    return results.get(group)
  }
}
