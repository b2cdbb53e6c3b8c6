// The originals in a zip, with the files that let a recipient check them.

import { createUserError } from '#core/errors.js'
import { getVisitDate } from '#shared/local-time.js'
import { FILE_EXTENSIONS } from '#shared/media-files.js'
import { MEDIA_KIND_LABELS } from '#shared/media-text.js'
import { HOOF_VIEW_LABELS } from '#shared/vocabulary.js'

import { throwIfAborted } from './export-errors.js'
import { createFileNamer, toSafeFileName } from './file-names.js'

// 'Biscuit_2027-01-12_LF_side_photo'.
function getBaseName ({ media, visit, horseName }) {
  return [
    toSafeFileName(horseName, 'Horse'),
    getVisitDate(visit),
    media.hoofPosition,
    HOOF_VIEW_LABELS[media.hoofView]?.toLowerCase(),
    toSafeFileName(MEDIA_KIND_LABELS[media.kind]).toLowerCase()
  ].filter(Boolean).join('_')
}

// Each original is held twice more while the zip is made: as an entry, and inside the zip.
export async function requireSpaceForZip ({ files }, items) {
  const requiredByteSize = 2 * items.reduce((total, { media }) => total + media.byteSize, 0)
  if (await files.getFreeSpace() < requiredByteSize) {
    const message = 'There isn’t enough space on this phone for the zip. Free up space, or export fewer visits.'
    throw createUserError('resource-exhausted', message)
  }
}

// foundItems and missingItems are the result of collectMediaFiles. SHA256SUMS holds the hashes recorded at capture.
export async function writeMediaEntries ({ files }, { foundItems, missingItems, getEntryUri, signal, onProgress }) {
  const getUniqueName = createFileNamer()
  const checksumLines = []
  for (const [index, item] of foundItems.entries()) {
    throwIfAborted(signal)
    const detail = `${index} of ${foundItems.length}`
    onProgress({ label: 'Copying originals', detail, fraction: index / foundItems.length })
    const fileName = getUniqueName(getBaseName(item), FILE_EXTENSIONS[item.media.contentType])
    await files.copy(item.uri, getEntryUri(fileName))
    checksumLines.push(`${item.media.sha256}  ${fileName}\n`)
  }
  await files.writeText(getEntryUri('SHA256SUMS'), checksumLines.join(''))

  if (missingItems.length > 0) {
    const lines = missingItems.map(({ title, detail }) => `${detail} · ${title}\n`)
    await files.writeText(getEntryUri('MISSING.txt'), `These originals could not be included:\n\n${lines.join('')}`)
  }
}
