// The page of a share's records. A long share is split into pages, so that each stays light on a weak signal.

import { html } from '../../shared/html.js'
import {
  renderEvidenceNote, renderLabel, renderReportHeading, renderVisitSection
} from '../../shared/report/report-html.js'

// With the styles, script and heading, this keeps a page under 60 KB. A single text is never divided.
const MAX_BLOCKS_BYTE_SIZE = 40000
const PLAYBACK_RATES = [0.25, 0.5, 1]

function renderPreview (item, sharePath) {
  if (!item.isUploaded) return html`<p class="placeholder">Still uploading</p>`
  const originalUrl = `${sharePath}/media/${item.id}/original`
  const thumbnailUrl = `${sharePath}/media/${item.id}/thumbnail`

  if (item.kind === 'audio') {
    return html`<audio controls preload="none" aria-label="${item.title}" src="${originalUrl}"></audio>`
  }
  if (item.kind === 'video') {
    const buttons = PLAYBACK_RATES.map((rate) => (
      html`<button value="${rate}" aria-pressed="${String(rate === 1)}">${rate}×</button>`
    ))
    return html`<video controls playsinline preload="none" aria-label="${item.title}" poster="${thumbnailUrl}"
src="${originalUrl}"></video><div class="speeds" role="group" aria-label="Speed" hidden>${buttons}</div>`
  }
  return html`<a href="${originalUrl}"><img loading="lazy" alt="${item.title}" src="${thumbnailUrl}"></a>`
}

// Divides a section's media and edits between it and a continuation.
function halveSection (section) {
  const { mediaItems, edits } = section
  const firstCount = Math.floor((mediaItems.length + edits.length) / 2)
  const firstEditCount = Math.max(firstCount - mediaItems.length, 0)
  const continuation = { ...section, marks: ['Continued'], facts: [], hoofFacts: [], notes: '' }
  return [
    { ...section, mediaItems: mediaItems.slice(0, firstCount), edits: edits.slice(0, firstEditCount) },
    { ...continuation, mediaItems: mediaItems.slice(firstCount), edits: edits.slice(firstEditCount) }
  ]
}

// Returns [{ section, markup, byteSize }], with more than one element only for a visit too large for a page.
function renderBlocks (section, sharePath) {
  const markup = renderVisitSection(section, { renderPreview: (item) => renderPreview(item, sharePath) })
  const byteSize = Buffer.byteLength(String(markup))
  const isDivisible = section.mediaItems.length + section.edits.length > 1
  if (byteSize <= MAX_BLOCKS_BYTE_SIZE || !isDivisible) return [{ section, markup, byteSize }]
  return halveSection(section).flatMap((half) => renderBlocks(half, sharePath))
}

// Returns pages, each a list of blocks.
function paginateSections (report, sharePath) {
  const pages = []
  let pageByteSize = Infinity
  for (const block of report.sections.flatMap((section) => renderBlocks(section, sharePath))) {
    if (pageByteSize + block.byteSize > MAX_BLOCKS_BYTE_SIZE) {
      pages.push([])
      pageByteSize = 0
    }
    pages.at(-1).push(block)
    pageByteSize += block.byteSize
  }
  return pages
}

function getPagePath (sharePath, pageIndex) {
  return `${sharePath}?page=${pageIndex + 1}`
}

function renderPageLinks (pages, pageIndex, sharePath) {
  const renderLink = (text, path) => html`<a class="button" href="${path}">${text}</a>`
  const label = renderLabel(`Page ${pageIndex + 1} of ${pages.length}`)
  return html`<div class="pages">${label}<p class="actions">
${pageIndex > 0 && renderLink('Earlier', getPagePath(sharePath, pageIndex - 1))}
${pageIndex < pages.length - 1 && renderLink('Later', getPagePath(sharePath, pageIndex + 1))}
${renderLink('Show all', `${sharePath}?page=all`)}</p></div>`
}

// One page of several prints through the complete page, whose script prints it when the fragment is #print.
function renderTools (sharePath, isComplete) {
  const printControl = isComplete
    ? html`<button class="link print">Print</button>`
    : html`<a class="link" href="${sharePath}?page=all#print">Print</a>`
  return html`<p class="tools" hidden><a class="link" href="#check">Check a file</a>${printControl}</p>`
}

function renderFileCheck (sharePath) {
  return html`<section id="check" class="check" data-index-url="${sharePath}/files" hidden>
<h2>${renderLabel('Have a copy?')}</h2>
<p>Check that a photo, video or voice note is the one recorded here. The file stays on your device.</p>
<div class="actions"><label class="button">Check a file<input type="file"></label></div>
<div class="result" role="status"></div></section>`
}

// requestedPage is the `page` query parameter: a number from 1, 'all' or undefined.
export function buildReportPage ({ report, facts, sharePath, requestedPage }) {
  const splitPages = paginateSections(report, sharePath)
  const pages = requestedPage === 'all' ? [splitPages.flat()] : splitPages
  const pageIndex = pages[requestedPage - 1] ? requestedPage - 1 : 0
  const pageLinks = pages.length > 1 && renderPageLinks(pages, pageIndex, sharePath)
  return {
    title: report.title,
    hasScript: true,
    body: html`${renderReportHeading(report, facts)}${renderTools(sharePath, pages.length === 1)}
${pageLinks}${pages[pageIndex].map(({ markup }) => markup)}
${pageLinks}${renderFileCheck(sharePath)}${renderEvidenceNote()}`
  }
}

// Every file of the share, on whichever page, for "Check a file".
export function buildFileIndex (report, sharePath) {
  return paginateSections(report, sharePath).flatMap((page, pageIndex) => (
    page.flatMap(({ section }) => section.mediaItems.map((item) => ({
      sha256: item.sha256,
      title: `${item.title}, ${section.date}`,
      url: `${getPagePath(sharePath, pageIndex)}#m-${item.id}`
    })))
  ))
}
