// Turns captured files into media records. The record is written last, so it never names a missing file; until then
// the capture is listed in the captures slice and staged on disk.

import { selectUserId } from '#core/auth/selectors.js'
import { createRecord, readDeletedMedia, readVisitDetails } from '#core/records/commands.js'
import { getVisitStatus } from '#shared/visit-status.js'

import { createCaptureFiles } from './capture-files.js'
import { REQUIRED_BYTE_SIZES } from './required-space.js'
import { selectFailedCaptures } from './selectors.js'
import { captureRemoved, captureSaveFailed, captureSaveStarted } from './slice.js'

const getCaptureFiles = (state, services) => createCaptureFiles(services, selectUserId(state))

// captureType is a key of REQUIRED_BYTE_SIZES. Resolves to 0 when there is enough space.
export const getMissingByteSize = (captureType) => async (dispatch, getState, { files }) => (
  Math.max(0, REQUIRED_BYTE_SIZES[captureType] - await files.getFreeSpace())
)

// Fixes the identity and time of a capture, which a later retry must not change.
export function buildCapture ({ visit, uri, fields }, { clock, generateId }) {
  const now = clock.now()
  return {
    capturedAt: now,
    ...fields,
    id: generateId(),
    temporaryUri: uri,
    visitId: visit.id,
    horseId: visit.horseId,
    addedLater: getVisitStatus(visit, fields.capturedAt ?? now) === 'closed'
  }
}

// Resolves to the media record. On failure it rejects and the capture is kept as failed.
export const storeCapture = (capture) => async (dispatch, getState, services) => {
  const captureFiles = getCaptureFiles(getState(), services)
  dispatch(captureSaveStarted(capture))
  let media
  try {
    await captureFiles.stageCapture(capture)
    media = await dispatch(createRecord({ collection: 'media', fields: await captureFiles.writeVariants(capture) }))
  } catch (error) {
    dispatch(captureSaveFailed(capture))
    throw error
  }
  dispatch(captureRemoved(capture))
  // The record is stored, so a failed clean-up is not a failed save; recoverCaptures repeats it at the next launch.
  await Promise.allSettled([captureFiles.unstageCapture(capture)])
  return media
}

// Resolves to the media record, or to null when the capture was kept as failed, which the screens show.
const tryStoreCapture = (capture) => (dispatch) => dispatch(storeCapture(capture)).catch(() => null)

// fields holds kind, captureSource, contentType and whatever else is known of the media record.
export const saveCapture = ({ visit, uri, fields }) => (dispatch, getState, services) => (
  dispatch(tryStoreCapture(buildCapture({ visit, uri, fields }, services)))
)

export const retryFailedCaptures = (visitId) => (dispatch, getState) => (
  Promise.all(selectFailedCaptures(getState(), visitId).map((capture) => dispatch(tryStoreCapture(capture))))
)

export const discardCapture = (capture) => async (dispatch, getState, services) => {
  await getCaptureFiles(getState(), services).removeFiles(capture)
  dispatch(captureRemoved(capture))
}

const hasMediaRecord = ({ id, visitId }) => async (dispatch) => {
  const [details, deletedMedia] = await Promise.all([
    dispatch(readVisitDetails([visitId])), dispatch(readDeletedMedia())
  ])
  return [...details[visitId].media, ...deletedMedia].some((media) => media.id === id)
}

// Finishes the captures that were staged when the app last stopped.
export const recoverCaptures = () => async (dispatch, getState, services) => {
  const captureFiles = getCaptureFiles(getState(), services)
  for (const capture of await captureFiles.listStagedCaptures()) {
    if (await dispatch(hasMediaRecord(capture))) await captureFiles.unstageCapture(capture)
    else if (!(capture.id in getState().captures)) await dispatch(tryStoreCapture(capture))
  }
}
