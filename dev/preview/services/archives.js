// Stand-ins for the PDF printer and the zip writer.

import { zipSync } from 'fflate'

// The preview's server prints the document with Chromium.
export function createPdf ({ fileCache }) {
  async function create ({ html, paperSize }) {
    const response = await fetch('/pdf', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ html, paperSize })
    })
    if (!response.ok) throw new Error(`POST /pdf failed: statusCode=${response.status}, body=${await response.text()}`)
    return { uri: await fileCache.writeTemporaryBlob(await response.blob(), 'pdf') }
  }

  return { create }
}

export function createZip ({ fileCache }) {
  async function create (directoryUri, zipUri, { onProgress } = {}) {
    const files = await fileCache.listDescendants(directoryUri)
    const entries = {}
    for (const [index, { uri, relativePath }] of files.entries()) {
      entries[relativePath] = new Uint8Array(await (await fileCache.readBlob(uri)).arrayBuffer())
      onProgress?.((index + 1) / files.length)
    }
    await fileCache.writeBlob(zipUri, new Blob([zipSync(entries, { level: 1 })]))
  }

  return { create }
}
