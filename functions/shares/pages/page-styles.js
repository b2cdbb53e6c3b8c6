// The share page's stylesheet: the report's styles, the controls, and the phone, dark and print variants.

import { DARK_COLORS, LIGHT_COLORS } from '../../shared/palette.js'
import { buildColorVariables, buildFontFaces, REPORT_STYLES } from '../../shared/report/report-styles.js'

const PAGE_STYLES = `
:root { --preview: 15rem; color-scheme: light dark; background: var(--background); -webkit-text-size-adjust: 100% }
body { max-width: 52rem; margin: 0 auto; padding: 1.5rem 1rem 3rem }
[hidden] { display: none !important }
a { color: inherit }
:focus-visible, .button:focus-within { outline: 2px solid var(--accent); outline-offset: 2px }
.button, .speeds button { display: inline-flex; align-items: center; justify-content: center; min-height: 3rem;
  padding: 0 1rem; border: 1px solid var(--border); border-radius: 0; background: none; color: var(--text);
  font: 600 .9375rem var(--mono); text-decoration: none; text-transform: uppercase; cursor: pointer }
.button:hover, .speeds button:hover { background: var(--surfaceMuted) }
.button.primary { min-height: 3.5rem; border: 0; background: var(--accent); color: var(--onAccent) }
.button input { position: absolute; width: 1px; height: 1px; opacity: 0 }
.actions { display: flex; flex-wrap: wrap; gap: .5rem; margin-top: 1rem }
.check { margin-top: 2.5rem }
.check > p { margin-top: .5rem; color: var(--textSecondary) }
.result:not(:empty) { margin-top: 1rem; padding: .75rem 1rem; border: 1px solid; background: var(--surface) }
.result.match { color: var(--success) }
.result.mismatch, .error { color: var(--error) }
.result > * { display: block }
.result a { padding: .5rem 0 }
.result code { margin-top: .25rem; font: .8125rem/1.4 var(--mono); word-break: break-all }
.link { display: inline-block; padding: .875rem 0; margin-right: 1.5rem; border: 0; background: none; color: inherit;
  font: .875rem/1.45 var(--mono); text-decoration: underline; cursor: pointer }
.tools { margin-bottom: -1.75rem }
.preview a { display: block }
.item.video, .item.audio { display: block }
.video .preview, .audio .preview { margin-bottom: .75rem }
.video .placeholder, .audio .placeholder { height: 3.5rem }
video { display: block; width: 100%; height: min(28rem, 70vw); background: ${DARK_COLORS.background} }
audio { display: block; width: 100% }
audio::-webkit-media-controls-enclosure { border-radius: 0; background: var(--surfaceMuted) }
.speeds { display: flex; margin-top: .5rem }
.speeds button { flex: 1; font-weight: 400 }
.speeds button + button { border-left: 0 }
.speeds [aria-pressed=true], .speeds [aria-pressed=true]:hover { font-weight: 600; color: var(--background);
  background: var(--text) }
li:target { outline: 2px solid var(--success); outline-offset: .25rem }
.edits summary { padding: 1rem 0; margin: -1rem 0 -.5rem; cursor: pointer }
@media screen {
  .edits .label > :last-child { color: var(--text); text-decoration: underline }
  .edits .label > :last-child::before { content: 'Show ' }
  .edits[open] .label > :last-child::before { content: 'Hide ' }
}
.pages { margin-top: 2.5rem }
.pages .button { flex: 1; white-space: nowrap }
.notice { max-width: 26rem; margin-top: 4rem }
.notice h1 { font-size: 1.625rem }
.notice p { margin-top: .75rem }
.notice h1 + p { color: var(--textSecondary) }
form { display: grid; margin-top: 1.5rem }
form label { margin-bottom: .5rem }
form input { width: 100%; min-height: 3.5rem; padding: 0 .75rem; border: 1px solid var(--border); border-radius: 0;
  background: var(--surface); color: var(--text); font: 1.0625rem var(--sans) }
form input:focus-visible { outline-color: var(--text); outline-offset: -2px }
form input[aria-invalid]:focus-visible { outline-color: var(--error) }
form [name=code] { font: 600 1.5rem var(--mono); letter-spacing: .5em }
form [aria-invalid] { border-color: var(--error) }
form .button { margin-top: 1.5rem }
@media screen and (prefers-color-scheme: dark) { ${buildColorVariables(DARK_COLORS)} }
@media screen and (min-width: 48rem) { body { padding-top: 2.5rem } }
@media screen and (max-width: 47.99rem) {
  .item { display: block }
  .preview { margin-bottom: .75rem }
  .preview img { height: min(24rem, 75vw - 1.5rem) }
  .placeholder { height: 3.5rem }
  .hash code, .result code { max-width: 32.5ch }
  .actions .button { flex: 1; white-space: nowrap }
}
@media print {
  :root { font-size: 13px; --preview: 13.5rem; background: none; color-scheme: light }
  body { max-width: none; padding: 0 }
  .check, .speeds, .tools, .pages .actions, audio { display: none }
  video::-webkit-media-controls { display: none }
  .item.video { display: grid }
  video { height: calc(var(--preview) * .75) }
}
`

// basePath is the path of getShare's public URL.
export function buildPageStyles (basePath) {
  const fontFaces = buildFontFaces((fontName) => `${basePath}/fonts/${fontName}.woff2`)
  return fontFaces + buildColorVariables(LIGHT_COLORS) + REPORT_STYLES + PAGE_STYLES
}
