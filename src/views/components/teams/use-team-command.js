import { useDispatch } from 'react-redux'

import { useToast } from '#views/hooks/use-toast.js'

// Returns runTeamCommand(thunk, successMessage), which resolves to whether it succeeded. A failure shows the server's
// own message, because that names the cause.
export function useTeamCommand () {
  const dispatch = useDispatch()
  const showToast = useToast()

  return async function runTeamCommand (command, successMessage) {
    try {
      await dispatch(command)
      showToast({ message: successMessage })
      return true
    } catch (error) {
      showToast({ tone: 'error', message: error.message })
      return false
    }
  }
}
