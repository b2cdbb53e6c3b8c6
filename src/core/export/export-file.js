// The temporary files of exports. A finished file outlives the share sheet, because an Android app reads it after the
// sheet has closed: removeExportFiles runs when the screen is left, and before the next export.

import { throwIfAborted } from './export-errors.js'

const EXPORTS_PATH = 'exports'

export function removeExportFiles ({ files }) {
  return files.remove(files.getTemporaryUri(EXPORTS_PATH))
}

// writeFile({ uri, workPath }) creates the file at uri, and may use the temporary directory workPath meanwhile.
// Resolves the argument of shareSheet.shareFile, with byteSize. A failed or aborted export leaves nothing behind.
export async function createExportFile (services, { fileName, contentType, signal, writeFile }) {
  const { files, generateId } = services
  throwIfAborted(signal)
  await removeExportFiles(services)
  const exportPath = `${EXPORTS_PATH}/${generateId()}`
  const workPath = `${exportPath}/work`
  const uri = files.getTemporaryUri(`${exportPath}/${fileName}`)
  try {
    await writeFile({ uri, workPath })
    throwIfAborted(signal)
    await files.remove(files.getTemporaryUri(workPath))
    return { uri, fileName, contentType, byteSize: await files.getSize(uri) }
  } catch (error) {
    await files.remove(files.getTemporaryUri(exportPath))
    throw error
  }
}

// writeEntries(getEntryUri) writes each entry of the zip to getEntryUri(pathInZip).
export function createZipFile (services, { fileName, signal, onProgress, writeEntries }) {
  const { files, zip } = services

  async function writeFile ({ uri, workPath }) {
    await writeEntries((entryPath) => files.getTemporaryUri(`${workPath}/${entryPath}`))
    throwIfAborted(signal)
    const reportProgress = (fraction) => onProgress({ label: 'Making the zip', fraction })
    reportProgress(0)
    await zip.create(files.getTemporaryUri(workPath), uri, { onProgress: reportProgress })
  }

  return createExportFile(services, { fileName, contentType: 'application/zip', signal, writeFile })
}
