// The styles that the share page and the PDF have in common. Lengths in rem scale with each one's root font size.

import { FONT_DATA } from './font-data.js'

// getFontUrl takes a key of FONT_DATA, such as 'mono-600'.
export function buildFontFaces (getFontUrl) {
  return Object.keys(FONT_DATA).map((fontName) => {
    const [family, weight] = fontName.split('-')
    return `@font-face { font-family: report-${family}; font-weight: ${weight}; font-display: swap;
src: url(${getFontUrl(fontName)}) format('woff2') }`
  }).join('\n')
}

export function buildColorVariables (colors) {
  return `:root { ${Object.entries(colors).map(([role, color]) => `--${role}: ${color}`).join('; ')} }`
}

export const REPORT_STYLES = `
:root { --mono: report-mono, ui-monospace, monospace; --sans: report-sans, system-ui, sans-serif }
*, ::before, ::after { box-sizing: border-box }
body, h1, h2, h3, h4, p, dl, dd, ol { margin: 0; padding: 0 }
body { font: 1rem/1.4 var(--sans); color: var(--text); overflow-wrap: break-word; word-break: break-word }
ol { list-style: none }
b, h4 { font-size: inherit; font-weight: 600 }
h1 { font: 600 2rem/1.2 var(--mono) }
h2 { font: 600 1.25rem/1.3 var(--mono) }
h3, .edits { margin-top: 1.5rem }
.brand { display: flex; align-items: center; font: .875rem/1.2 var(--mono); color: var(--textSecondary) }
.brand svg { display: block; width: 2.5rem; height: 2.5rem; margin-right: .75rem }
.brand b { display: block; font-size: 1.125rem; color: var(--text) }
.label { display: flex; align-items: center; font: 600 .8125rem/1.25 var(--mono); letter-spacing: .7px;
  text-transform: uppercase; color: var(--textMuted) }
.label::after { content: ''; flex: 1; min-width: 1rem; margin-left: .5rem; border-top: 1px solid var(--divider) }
.label > :first-child { flex: none }
.label > :nth-child(2) { order: 1; margin-left: .5rem; text-align: right }
.summary { font: .875rem/1.45 var(--mono); color: var(--textSecondary) }
.heading { margin-top: 2rem }
.heading .summary { margin: .5rem 0 1rem }
.facts > div { display: flex; align-items: baseline; padding: .1875rem 0 }
dt { flex: 0 0 6.75rem; font: .875rem/1.4 var(--mono); color: var(--textMuted) }
dd { flex: 1; min-width: 0 }
.edits dd { white-space: pre-wrap }
.visit { margin-top: 2.5rem; padding-top: 1rem; border-top: 1px solid var(--text) }
.visit header { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between }
.visit h2 { margin-right: 1rem }
.columns { display: flex; flex-wrap: wrap; align-items: flex-start; column-gap: 2rem; margin-top: .75rem }
.columns > * { flex: 1 1 18rem; min-width: 0 }
.columns > :first-child { flex-grow: 3 }
.part { display: inline-block }
.marks span { display: inline-block; margin-top: .5rem; padding: .1875rem .5rem; font: 600 .8125rem/1.3 var(--mono);
  color: var(--warning); background: var(--warningMuted) }
.text { margin-top: .5rem; white-space: pre-wrap }
.media > li, .edits li { padding: .75rem 0 }
.media > li + li, .edits li + li { border-top: 1px solid var(--divider) }
.item { display: grid; grid-template: auto 1fr / var(--preview) minmax(0, 1fr); column-gap: 1rem }
.preview { grid-row: span 2 }
.preview img, .placeholder { display: block; width: 100%; height: calc(var(--preview) * .75); object-fit: contain;
  background: var(--surfaceMuted) }
.placeholder { display: flex; align-items: center; justify-content: center; padding: .5rem; text-align: center;
  font: 600 .8125rem/1.3 var(--mono); color: var(--textSecondary) }
.details .facts { margin-top: .25rem; font: .875rem/1.4 var(--mono) }
.details .facts > div { padding: 0 }
.details dt, .edits dt { flex-basis: 5.5rem }
.hash { margin-top: .5rem; font: .8125rem/1.4 var(--mono); color: var(--textMuted) }
.hash code { display: block; font: inherit; color: var(--text); word-break: break-all }
.transcript { padding: .625rem .75rem; border: 1px solid var(--divider); background: var(--surface) }
.edits summary { display: block }
.edits summary::-webkit-details-marker { display: none }
.about { margin-top: 2.5rem; font-size: .875rem; color: var(--textSecondary) }
.about p { margin-top: .5rem }
.record, .notes, .media > li, .edits li, .about { break-inside: avoid; page-break-inside: avoid }
h3, summary { break-after: avoid; page-break-after: avoid }
@page { margin: 16mm 16mm 18mm }
@media print { * { -webkit-print-color-adjust: exact; print-color-adjust: exact } }
`
