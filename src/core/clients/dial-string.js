// Keeps the digits, and a plus sign that precedes them. The '(0)' of '+44 (0)7700 900123' is not dialled.
export function getDialString (phone) {
  if (!/^\D*\+\D*\d/.test(phone)) return phone.replace(/\D/g, '')
  return `+${phone.replace('(0)', '').replace(/\D/g, '')}`
}
