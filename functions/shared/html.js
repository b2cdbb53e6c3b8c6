// A template tag that escapes every interpolated value, so that users' text stays text in pages, PDFs and emails.

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' }

class Markup {
  constructor (source) {
    this.source = source
  }

  toString () {
    return this.source
  }
}

// Marks source as markup. Never pass it text that a user can influence.
export function trustMarkup (source) {
  return new Markup(source)
}

// Arrays are concatenated; null, undefined and false render as nothing.
function renderValue (value) {
  if (value instanceof Markup) return value.source
  if (Array.isArray(value)) return value.map(renderValue).join('')
  if (value === null || value === undefined || value === false) return ''
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character])
}

export function html (strings, ...values) {
  return new Markup(strings.map((string, index) => string + renderValue(values[index])).join(''))
}
