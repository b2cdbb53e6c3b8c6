import { useContext } from 'react'

import { ShowToastContext } from '#views/contexts/toast-context.js'

// Returns showToast({ message, actionLabel, onAction, tone }). showToast(null) dismisses the current toast.
export function useToast () {
  return useContext(ShowToastContext)
}
