// The PDF as one self-contained HTML document: its fonts and thumbnails are embedded, and it runs no script.

import { html, trustMarkup } from '../html.js'
import { MEDIA_KIND_LABELS } from '../media-text.js'
import { LIGHT_COLORS } from '../palette.js'
import { FONT_DATA } from './font-data.js'
import { renderBrand, renderEvidenceNote, renderReportHeading, renderVisitSection } from './report-html.js'
import { buildColorVariables, buildFontFaces, REPORT_STYLES } from './report-styles.js'

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:"

const PDF_STYLES = `
:root { font-size: 13px; --preview: 13.5rem }
@page {
  @bottom-left { content: 'Clinch'; font: 600 10px report-mono; color: ${LIGHT_COLORS.textMuted} }
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 10px report-mono;
    color: ${LIGHT_COLORS.textMuted} }
}
.visit, .about { margin-top: 1.75rem }
.audio .placeholder { height: 100% }
`

function buildStyles () {
  const fontFaces = buildFontFaces((fontName) => `data:font/woff2;base64,${FONT_DATA[fontName]}`)
  return trustMarkup(fontFaces + buildColorVariables(LIGHT_COLORS) + REPORT_STYLES + PDF_STYLES)
}

// thumbnails maps a media id to its base64 JPEG. facts are those of renderReportHeading.
export function renderPdfHtml ({ report, facts, thumbnails }) {
  const renderPreview = ({ id, kind }) => thumbnails.has(id)
    ? html`<img alt="" src="data:image/jpeg;base64,${thumbnails.get(id)}">`
    : html`<p class="placeholder">${kind === 'audio' ? MEDIA_KIND_LABELS.audio : 'Picture not available'}</p>`
  const sectionOptions = { renderPreview, showHorseName: report.hasManyHorses, isHistoryOpen: true }

  return String(html`<!doctype html>
<html lang="en-GB"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${report.title} · Visit records</title><style>${buildStyles()}</style></head>
<body>${renderBrand()}${renderReportHeading(report, facts)}
${report.sections.map((section) => renderVisitSection(section, sectionOptions))}
${renderEvidenceNote()}</body></html>`)
}
