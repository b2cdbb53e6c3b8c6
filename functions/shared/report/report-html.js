// The markup that the share page and the PDF have in common. Each supplies renderPreview(mediaItem), because one
// links to its media and the other embeds it.

import { formatCount } from '../format-count.js'
import { html, trustMarkup } from '../html.js'
import { LOGO_SVG } from '../logo.js'

export function renderBrand () {
  return html`<p class="brand"><span aria-hidden="true">${trustMarkup(LOGO_SVG)}</span>
<span><b>Clinch</b> Farrier visit records</span></p>`
}

export function renderLabel (text, detail) {
  return html`<span class="label"><span>${text}</span>${detail && html`<span>${renderParts(detail)}</span>`}</span>`
}

// Text made by joinParts wraps between its parts, rather than inside one.
function renderParts (text) {
  const parts = text.split(/(?<= ·) /)
  return parts.length === 1 ? text : parts.map((part) => html`<span class="part">${part}</span> `)
}

function renderFacts (facts) {
  const rows = facts.map(({ label, value }) => html`<div><dt>${label}</dt><dd>${renderParts(value)}</dd></div>`)
  return facts.length > 0 && html`<dl class="facts">${rows}</dl>`
}

function renderMarks (marks) {
  return marks.length > 0 && html`<p class="marks">${marks.map((mark) => html`<span>${mark}</span> `)}</p>`
}

// facts describe the document itself: who made it, and when.
export function renderReportHeading (report, facts) {
  return html`<div class="heading"><h1>${report.title}</h1>
<p class="summary">${report.dateRange}<br>${renderParts(report.summary)}</p>${renderFacts(facts)}</div>`
}

function renderMediaItem (item, renderPreview) {
  return html`<li id="m-${item.id}"><div class="item ${item.kind}"><div class="preview">${renderPreview(item)}</div>
<div class="details"><h4>${item.title}</h4>${renderFacts(item.facts)}${renderMarks(item.marks)}</div>
<p class="hash"><span>SHA-256</span> <code>${item.sha256}</code></p></div>
${item.transcriptText && html`<p class="text transcript">${item.transcriptText}</p>`}</li>`
}

function renderEdits (edits, isOpen) {
  const rows = edits.map((edit) => (
    html`<li><h4>${edit.fieldLabel}</h4><p class="summary">${edit.heading}</p>${renderFacts(edit.facts)}</li>`
  ))
  return html`<details class="edits"${isOpen && ' open'}>
<summary>${renderLabel('Edit history', formatCount(edits.length, 'change'))}</summary><ol>${rows}</ol></details>`
}

export function renderVisitSection (section, { renderPreview, showHorseName = false, isHistoryOpen = false }) {
  const { notes, mediaItems, edits } = section
  return html`<article class="visit"><div class="record"><header>
<h2>${section.date}${showHorseName && ` · ${section.horseName}`}</h2><p class="summary">${section.times}</p></header>
${renderMarks(section.marks)}
<div class="columns">${renderFacts(section.facts)}${renderFacts(section.hoofFacts)}</div></div>
${notes && html`<div class="notes"><h3>${renderLabel('Notes')}</h3><p class="text">${notes}</p></div>`}
${mediaItems.length > 0 && html`<h3>${renderLabel('Media', section.mediaSummary)}</h3>
<ol class="media">${mediaItems.map((item) => renderMediaItem(item, renderPreview))}</ol>`}
${edits.length > 0 && renderEdits(edits, isHistoryOpen)}</article>`
}

export function renderEvidenceNote () {
  return html`<aside class="about"><h2>${renderLabel('Reading this record')}</h2>
<p><b>Times</b> are local to the visit and come from the farrier’s phone. <b>Received</b> is when the record first
reached Clinch’s server, by the server’s own clock. Neither a capture time nor a received time can be edited.</p>
<p><b>SHA-256</b> is a fingerprint of a file, fixed when the file was saved. A copy with the same fingerprint has not
been altered since. It does not prove what the picture shows, or when a library item was first taken.</p>
<p><b>Added later</b> and <b>Edited later</b> mark what changed after the visit had closed.
<b>Label edited later</b> means that the hoof or view was changed, and not the file.</p></aside>`
}
