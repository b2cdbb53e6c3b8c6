import { useContext } from 'react'

import { ConfirmContext } from '#views/contexts/confirm-context.js'

// Returns confirm(options), which shows a ConfirmSheet and resolves to the user's answer.
export function useConfirm () {
  return useContext(ConfirmContext)
}
