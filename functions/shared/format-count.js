const numberFormat = new Intl.NumberFormat('en-GB')

// formatCount(1200, 'visit') returns '1,200 visits'.
export function formatCount (count, singular, plural = `${singular}s`) {
  return `${numberFormat.format(count)} ${count === 1 ? singular : plural}`
}
