// Wraps a page's body in the document and sends it. The content security policy allows only this page's own style and
// script, our fonts, and media from our bucket.

import { createHash } from 'node:crypto'

import { html, trustMarkup } from '../../shared/html.js'
import { LOGO_SVG } from '../../shared/logo.js'
import { renderBrand } from '../../shared/report/report-html.js'
import { PAGE_SCRIPT } from './page-script.js'
import { buildPageStyles } from './page-styles.js'

const ICON_URL = `data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}`

function buildHashSource (source) {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`
}

function buildContentSecurityPolicy (styles, mediaOrigin) {
  return [
    "default-src 'none'",
    `style-src ${buildHashSource(styles)}`,
    `script-src ${buildHashSource(PAGE_SCRIPT)}`,
    `img-src 'self' data: ${mediaOrigin}`,
    `media-src 'self' ${mediaOrigin}`,
    "font-src 'self'",
    "connect-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'"
  ].join('; ')
}

// Returns sendPage({ status, title, body, hasScript }).
export function createPageSender (response, { basePath, mediaOrigin }) {
  return function sendPage ({ status = 200, title, body, hasScript = false }) {
    const styles = buildPageStyles(basePath)
    response.set('Content-Security-Policy', buildContentSecurityPolicy(styles, mediaOrigin))
    response.status(status).type('html').send(String(html`<!doctype html>
<html lang="en-GB"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Clinch</title><link rel="icon" href="${ICON_URL}"><style>${trustMarkup(styles)}</style></head>
<body><header>${renderBrand()}</header><main>${body}</main>
${hasScript && html`<script>${trustMarkup(PAGE_SCRIPT)}</script>`}</body></html>`))
  }
}
