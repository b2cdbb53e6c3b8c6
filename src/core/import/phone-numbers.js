// Phone numbers stay as they were typed; these functions only choose and compare them.

const MIN_DIGIT_COUNT = 7
// The digits that a national number and its international form have in common.
const COMPARED_DIGIT_COUNT = 9
// British and Irish mobile numbers.
const MOBILE_DIGITS = /^(?:0|(?:00)?440?)7\d{9}$|^(?:0|(?:00)?3530?)8[3-9]\d{7}$/

const getDigits = (number) => number.replace(/\D/g, '')

function splitNumbers (text) {
  const parts = text.split(/:::|[/;,\n]| or /).map((part) => part.trim())
  return parts.every((part) => getDigits(part).length >= MIN_DIGIT_COUNT) ? parts : [text]
}

// candidates is [{ text, isMobile }]. Prefers a number labelled as mobile, then one that looks it, then the first.
export function chooseNumber (candidates) {
  const labelledCandidate = candidates.find((candidate) => candidate.isMobile)
  const numbers = (labelledCandidate ? [labelledCandidate] : candidates).flatMap(({ text }) => splitNumbers(text))
  return numbers.find((number) => MOBILE_DIGITS.test(getDigits(number))) ?? numbers[0] ?? null
}

export function getNumberKey (number) {
  return getDigits(number).slice(-COMPARED_DIGIT_COUNT)
}
