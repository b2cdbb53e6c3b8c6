// Word-prefix matching that ignores case, accents and apostrophe style. Folded text has a space before every word, so
// that a prefix match is a single includes() call.

const NON_ASCII = /[\u0080-\uffff]/
const COMBINING_MARKS = /[\u0300-\u036f]/g
const APOSTROPHES = /[‘’ʼ`´]/g
const WORD_CHARACTERS = 'a-z0-9\\u00c0-\\u1fff\\u2c00-\\ud7ff'
const SEPARATORS = new RegExp(`[^${WORD_CHARACTERS}]+`)
// Most words already follow a space, so this seldom matches, which keeps folding a long history fast.
const PUNCTUATION_BEFORE_WORD = new RegExp(`[^ ${WORD_CHARACTERS}](?=[${WORD_CHARACTERS}])`, 'g')

// Letters that Unicode normalisation does not split into a base letter and an accent.
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' }
const REPLACED_LETTERS = /[ßæœøłđı]/g

function foldLetters (text) {
  const lowerCaseText = text.toLowerCase()
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText
  return lowerCaseText.normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, "'")
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter])
}

function repeatWithoutApostrophes (wordEnding) {
  const letters = wordEnding.replaceAll("'", '')
  return `${letters} ${letters}`
}

// foldText('Síle O’Neill') returns ' sile oneill neill', so that "O'Neill", "oneill" and "neill" all match.
export function foldText (text) {
  const foldedText = foldLetters(` ${text}`)
  const joinedText = foldedText.includes("'") ? foldedText.replace(/'[a-z']*/g, repeatWithoutApostrophes) : foldedText
  return joinedText.replace(PUNCTUATION_BEFORE_WORD, ' ')
}

// Returns the query's words, each with its leading space.
export function parseQueryTerms (query) {
  return foldLetters(query).replace(/'/g, '').split(SEPARATORS).filter(Boolean).map((word) => ` ${word}`)
}

export function matchesEveryTerm (foldedText, terms) {
  return terms.every((term) => foldedText.includes(term))
}
