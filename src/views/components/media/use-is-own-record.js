import { useSelector } from 'react-redux'

import { selectUserId } from '#core/auth/selectors.js'

// Another farrier's visits, media and transcripts are read-only.
export function useIsOwnRecord (record) {
  return useSelector(selectUserId) === record.ownerId
}
