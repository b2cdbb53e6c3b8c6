// Phone numbers stay as they were typed; these functions only choose and compare them.

const MIN_DIGIT_COUNT = 7
// The digits that a national number and its international form have in common.
const COMPARED_DIGIT_COUNT = 9
// British and Irish mobile numbers.
const MOBILE_DIGITS = /^(?:0|(?:00)?440?)7\d{9}$|^(?:0|(?:00)?3530?)8[3-9]\d{7}$/

const getDigits = (number) => number.replace(/\D/g, '')
const isFullNumber = (text) => getDigits(text).length >= MIN_DIGIT_COUNT

function splitNumbers (text) {
  const parts = text.split(/:::|[/;,\n]| or /).map((part) => part.trim())
  return parts.every(isFullNumber) ? parts : [text]
}

// candidates is [{ text, label }]. Prefers a number labelled as mobile, then one that looks it, then the first.
export function chooseNumber (candidates) {
  const voiceCandidates = candidates.filter(({ label }) => !/fax/i.test(label))
  const mobile = voiceCandidates.find(({ text, label }) => /mobile|cell|iphone/i.test(label) && isFullNumber(text))
  const numbers = (mobile ? [mobile] : voiceCandidates).flatMap(({ text }) => splitNumbers(text))
  if (numbers.length <= 1) return numbers[0] ?? null
  return numbers.find((number) => MOBILE_DIGITS.test(getDigits(number))) ?? numbers.find(isFullNumber) ?? numbers[0]
}

export function getNumberKey (number) {
  return getDigits(number).slice(-COMPARED_DIGIT_COUNT)
}
