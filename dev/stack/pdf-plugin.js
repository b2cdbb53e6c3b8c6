// Serves POST /pdf for the preview's PDF stand-in: Chromium prints { html, paperSize } as a phone's web view would.

import { json } from 'node:stream/consumers'

import { chromium } from '@playwright/test'

import { getChromiumLaunchOptions } from './chromium.js'

async function printPdf ({ html, paperSize }) {
  const browser = await chromium.launch(getChromiumLaunchOptions())
  try {
    const page = await browser.newPage({ offline: true })
    await page.setContent(html)
    return await page.pdf({ format: paperSize, printBackground: true })
  } finally {
    await browser.close()
  }
}

function addPdfRoute (server) {
  server.middlewares.use('/pdf', (request, response, next) => {
    json(request)
      .then(printPdf)
      .then((pdfBytes) => response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdfBytes), next)
  })
}

export const pdfPlugin = { name: 'pdf', configureServer: addPdfRoute, configurePreviewServer: addPdfRoute }
