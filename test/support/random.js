// Seeded random values, for the benchmarks and the simulation.

import pureRand from 'pure-rand'

const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_-'
const ID_LENGTH = 21
const FRACTION_RANGE = 2 ** 30

export function createRandom (seed) {
  const generator = pureRand.xoroshiro128plus(seed)
  // The first outputs of neighbouring seeds are alike.
  generator.unsafeJump()

  // Both bounds are inclusive.
  const getInteger = (min, max) => pureRand.unsafeUniformIntDistribution(min, max, generator)
  const pickItem = (items) => items[getInteger(0, items.length - 1)]

  return {
    getInteger,
    pickItem,
    isTrue: (probability) => getInteger(0, FRACTION_RANGE - 1) < probability * FRACTION_RANGE,
    generateId: () => Array.from({ length: ID_LENGTH }, () => pickItem(ID_ALPHABET)).join('')
  }
}
