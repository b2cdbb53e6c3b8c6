// The regions that print on US Letter, from the Unicode CLDR's paperSize data.
const LETTER_REGIONS = new Set(['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'])

export function getPaperSize (region) {
  return LETTER_REGIONS.has(region) ? 'Letter' : 'A4'
}
