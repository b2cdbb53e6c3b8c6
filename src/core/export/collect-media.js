import pLimit from 'p-limit'

import { ensureMediaFile } from '#core/media/commands.js'
import { formatCalendarDate, getVisitDate } from '#shared/local-time.js'
import { describeMedia } from '#shared/media-text.js'

import { throwIfAborted } from './export-errors.js'

const MAX_CONCURRENT_FILE_COUNT = 4
const PROGRESS_LABELS = { thumbnail: 'Gathering pictures', original: 'Gathering originals' }

// items is [{ media, visit, horseName }]. Downloads each one's file unless it is on the phone, and resolves
// { foundItems (each with uri), missingItems ([{ id, title, detail }], worded for users) }.
export const collectMediaFiles = ({ items, variant, signal, onProgress }) => async (dispatch) => {
  let doneCount = 0
  const reportProgress = () => onProgress({
    label: PROGRESS_LABELS[variant], detail: `${doneCount} of ${items.length}`, fraction: doneCount / items.length
  })

  async function collectFile (item) {
    throwIfAborted(signal)
    reportProgress()
    const uri = await dispatch(ensureMediaFile({ media: item.media, variant, signal })).catch(() => null)
    doneCount += 1
    return { ...item, uri }
  }

  const results = await pLimit(MAX_CONCURRENT_FILE_COUNT).map(items, collectFile)
  throwIfAborted(signal)
  return {
    foundItems: results.filter(({ uri }) => uri !== null),
    missingItems: results.filter(({ uri }) => uri === null).map(({ media, visit, horseName }) => ({
      id: media.id,
      title: describeMedia(media),
      detail: `${horseName} · ${formatCalendarDate(getVisitDate(visit))}`
    }))
  }
}
