// Hoof measurements as users read them. Toe length is stored in millimetres; a unit is 'mm' or 'in'.

export const MM_PER_INCH = 25.4

export function roundTo (value, decimalCount) {
  return Number(value.toFixed(decimalCount))
}

export function convertToeLength (toeLengthMm, unit) {
  return unit === 'in' ? roundTo(toeLengthMm / MM_PER_INCH, 2) : roundTo(toeLengthMm, 1)
}

export function formatAngle (degrees) {
  return `${roundTo(degrees, 1)}°`
}

export function formatToeLength (toeLengthMm, unit = 'mm') {
  return `${convertToeLength(toeLengthMm, unit)} ${unit}`
}
