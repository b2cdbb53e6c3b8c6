// Prints a self-contained HTML document to a temporary PDF with the system's web view.

import { generatePDF } from 'react-native-html-to-pdf'

import { toFileUri } from './file-uri.js'

const PAPER_SIZES_POINTS = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } }

// Only iOS reads these. It ignores the document's @page margins, and its default page colour is beige.
const IOS_OPTIONS = { padding: 36, bgColor: '#ffffff', shouldPrintBackgrounds: true }

export function createPdf () {
  let previousConversion = null

  // The library has one web view: Android rejects a second conversion, and iOS abandons the first.
  async function create ({ html, paperSize }) {
    const size = PAPER_SIZES_POINTS[paperSize]
    if (!size) throw new Error(`Unknown paper size: paperSize=${paperSize}, expected A4 or Letter`)

    const conversion = Promise.allSettled([previousConversion])
      .then(() => generatePDF({ html, ...size, ...IOS_OPTIONS }))
    previousConversion = conversion
    return { uri: toFileUri((await conversion).filePath) }
  }

  return { create }
}
