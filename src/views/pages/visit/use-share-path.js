import { useSelector } from 'react-redux'

import { selectUserId } from '#core/auth/selectors.js'
import { listShareableVisits } from '#core/shares/share-selection.js'
import { buildPath, PATHS } from '#views/paths.js'

// The path that shares visit, or null when this farrier may not share it.
export function useSharePath (visit, horse) {
  const userId = useSelector(selectUserId)
  const canShare = listShareableVisits([visit], horse, userId).length > 0
  return canShare ? buildPath(PATHS.createShare, { horseId: horse.id }, { visitId: visit.id }) : null
}
