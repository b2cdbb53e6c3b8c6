// Every email has one layout, as HTML and as plain text. Styles are inline because mail clients drop style sheets.

import { HttpsError } from 'firebase-functions/https'
import { logger } from 'firebase-functions/logger'

import { html } from '../shared/html.js'
import { LIGHT_COLORS as colors } from '../shared/palette.js'
import { LOGO_PNG_BASE64 } from './logo-png.js'

const MONO_FONT = "'IBM Plex Mono', Menlo, Consolas, monospace"
const SANS_FONT = "'IBM Plex Sans', Helvetica, Arial, sans-serif"
const LOGO_ATTACHMENT = { cid: 'logo@clinch', filename: 'clinch.png', content: LOGO_PNG_BASE64, encoding: 'base64' }

function renderHtml ({ heading, paragraphs, code, footnote }) {
  return html`<!doctype html>
<html lang="en-GB">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"></head>
<body style="margin:0;padding:32px 16px;background:${colors.background};color:${colors.text}">
<div style="max-width:480px;margin:0 auto;font:16px/24px ${SANS_FONT};overflow-wrap:anywhere">
  <p style="margin:0 0 24px;padding-bottom:16px;border-bottom:1px solid ${colors.divider};font:600 18px ${MONO_FONT}">
    <img src="cid:${LOGO_ATTACHMENT.cid}" alt="" width="40" height="40" style="margin-right:4px;vertical-align:middle">
    <span style="vertical-align:middle">Clinch</span>
  </p>
  <h1 style="margin:0 0 16px;font:600 26px/32px ${MONO_FONT}">${heading}</h1>
  ${paragraphs.map((paragraph) => html`<p style="margin:0 0 16px">${paragraph}</p>`)}
  ${code && html`<p style="margin:0;padding:16px;border:1px solid ${colors.border};background:${colors.surface};
    font:600 32px/40px ${MONO_FONT};letter-spacing:6px;text-align:center">${code}</p>`}
  <p style="margin:24px 0 0;color:${colors.textMuted};font-size:14px;line-height:20px">${footnote}</p>
</div>
</body>
</html>`.toString()
}

// content is { heading, paragraphs, code, footnote }, all plain text; code is optional.
export async function sendEmail ({ mailer }, { to, subject, ...content }) {
  const text = [content.heading, ...content.paragraphs, content.code, content.footnote].filter(Boolean).join('\n\n')
  try {
    await mailer.send({ to, subject, text, html: renderHtml(content), attachments: [LOGO_ATTACHMENT] })
  } catch (error) {
    logger.error('Email delivery failed', { reason: error.message })
    throw new HttpsError('unavailable', 'The email couldn’t be sent. Check the address and try again.')
  }
}
