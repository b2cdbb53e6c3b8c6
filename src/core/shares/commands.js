// Creating and revoking links. Only the server writes a share; the phone learns of it by pulling.

import { createUserError } from '#core/errors.js'
import { readVisitDetails } from '#core/records/commands.js'
import { pushRecords, syncNow } from '#core/sync/commands.js'
import { shareInputSchema } from '#shared/share-schemas.js'

import { getVisitSelection, isMediaChecked, listSelectedVisits } from './share-selection.js'

// options is the output of shareOptionsSchema. Sends the selected records first, and resolves the new share.
export const createShare = ({ horse, visits, selection, options }) => async (dispatch, getState, { callFunction }) => {
  const selectedVisitIds = listSelectedVisits(selection, visits).map(({ id }) => id)
  const details = await dispatch(readVisitDetails(selectedVisitIds))
  const mediaIds = selectedVisitIds.flatMap((visitId) => (
    details[visitId].media.filter((media) => isMediaChecked(getVisitSelection(selection, visitId), media))
  )).map(({ id }) => id)
  const visitIds = selectedVisitIds.filter((visitId) => getVisitSelection(selection, visitId).isVisitChecked)

  const { data: input, error } = shareInputSchema.safeParse({ ...options, horseId: horse.id, visitIds, mediaIds })
  if (error) throw createUserError('invalid-argument', error.issues[0].message)

  await dispatch(pushRecords([
    { collection: 'horses', id: horse.id },
    ...selectedVisitIds.map((id) => ({ collection: 'visits', id })),
    ...mediaIds.flatMap((id) => [{ collection: 'media', id }, { collection: 'transcripts', id }])
  ]))
  const share = await callFunction('createShare', input)
  dispatch(syncNow())
  return share
}

export const revokeShare = (shareId) => async (dispatch, getState, { callFunction }) => {
  await callFunction('revokeShare', { shareId })
  await dispatch(syncNow())
}
