import { useCallback, useRef } from 'react'
import { useDispatch } from 'react-redux'

import { isUserError } from '#core/errors.js'

import { useToast } from './use-toast.js'

const SAVE_FAILURE_MESSAGE = 'That wasn’t saved. Check that the phone has free space, then try again.'

// Returns text for the user. An error whose message was written for programmers is logged instead.
export function describeFailure (error, fallbackMessage = SAVE_FAILURE_MESSAGE) {
  if (isUserError(error)) return error.message
  console.warn('Command failed:', error)
  return fallbackMessage
}

// Returns runCommand(thunk, { successMessage, failureMessage }), which resolves to { isDone, result } or
// { isDone, error }. A failure shows as a toast, which the next success clears.
export function useCommand () {
  const dispatch = useDispatch()
  const showToast = useToast()
  const failureToastRef = useRef(null)

  return useCallback(async (command, { successMessage, failureMessage } = {}) => {
    try {
      const result = await dispatch(command)
      if (successMessage) showToast({ message: successMessage })
      else showToast((toast) => toast === failureToastRef.current ? null : toast)
      return { isDone: true, result }
    } catch (error) {
      failureToastRef.current = { tone: 'error', message: failureMessage ?? describeFailure(error) }
      showToast(failureToastRef.current)
      return { isDone: false, error }
    }
  }, [dispatch, showToast])
}
