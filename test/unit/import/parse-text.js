import { parseSource } from '#core/import/parse-source.js'
import { readSource } from '#core/import/read-source.js'

export function parseText (text, options) {
  return parseSource(readSource(new TextEncoder().encode(text)), options)
}

export function parseLines (lines, options) {
  return parseText(lines.join('\n'), options)
}
