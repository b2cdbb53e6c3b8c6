// File names made from users' text. They are ASCII, because phones and desktops normalise accented letters
// differently, and SHA256SUMS must name each file exactly as it is unpacked.

const MAX_NAME_PART_LENGTH = 60

// toSafeFileName('../Zoë’s Promise') returns 'Zoes-Promise'. fallback stands in for text with no letter or digit.
export function toSafeFileName (text, fallback = 'Unnamed') {
  const words = text.normalize('NFKD').replace(/[\p{M}'’]/gu, '').match(/[a-z0-9]+/gi)
  return words?.join('-').slice(0, MAX_NAME_PART_LENGTH) ?? fallback
}

// Returns getUniqueName(baseName, extension), which numbers repeats. Case is ignored, as most file systems ignore it.
// A baseName must not end in an underscore and digits, which is the form of the number.
export function createFileNamer () {
  const countsByName = new Map()
  return function getUniqueName (baseName, extension) {
    const key = `${baseName}.${extension}`.toLowerCase()
    const count = (countsByName.get(key) ?? 0) + 1
    countsByName.set(key, count)
    return `${baseName}${count === 1 ? '' : `_${count}`}.${extension}`
  }
}
