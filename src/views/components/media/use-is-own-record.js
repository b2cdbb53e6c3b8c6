import { useSelector } from 'react-redux'

import { selectUser } from '#core/auth/selectors.js'

// Another farrier's visits, media and transcripts are read-only.
export function useIsOwnRecord (record) {
  return useSelector((state) => selectUser(state)?.id === record.ownerId)
}
