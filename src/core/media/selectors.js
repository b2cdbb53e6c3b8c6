import { createSelector } from '@reduxjs/toolkit'

import { selectVisitMedia } from '#core/records/selectors.js'

function createCapturesSelector (status) {
  return createSelector(
    [(state) => state.captures, (state, visitId) => visitId],
    (entries, visitId) => Object.values(entries)
      .filter((entry) => entry.status === status && entry.capture.visitId === visitId)
      .map((entry) => entry.capture)
  )
}

export const selectSavingCaptures = createCapturesSelector('saving')
export const selectFailedCaptures = createCapturesSelector('failed')

export const selectMediaNewestFirst = createSelector([selectVisitMedia], (mediaList) => mediaList.toReversed())
