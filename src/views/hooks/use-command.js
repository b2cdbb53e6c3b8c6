import { useCallback } from 'react'
import { useDispatch } from 'react-redux'

import { useToast } from './use-toast.js'

export const SAVE_FAILURE_MESSAGE = 'That wasn’t saved. Check that the phone has free space, then try again.'

// Returns runCommand(thunk, { failureMessage }), which resolves to { isDone, result } and shows a failure as a toast.
export function useCommand () {
  const dispatch = useDispatch()
  const showToast = useToast()

  return useCallback(async (command, { failureMessage = SAVE_FAILURE_MESSAGE } = {}) => {
    try {
      const result = await dispatch(command)
      showToast((toast) => toast?.message === failureMessage ? null : toast)
      return { isDone: true, result }
    } catch (error) {
      console.warn('Command failed:', error)
      showToast({ tone: 'error', message: failureMessage })
      return { isDone: false, error }
    }
  }, [dispatch, showToast])
}
