import { useEffect, useRef, useState } from 'react'

import { importLibraryItems } from '#core/media/library-import.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useServices } from '#views/hooks/use-services.js'
import { useToast } from '#views/hooks/use-toast.js'

// progress is { doneCount, totalCount } during an import; messages name the files that were not added.
export function useLibraryImport (visit) {
  const runCommand = useCommand()
  const showToast = useToast()
  const { libraryPicker } = useServices()
  const controllerRef = useRef(null)
  const isMountedRef = useRef(false)
  const [progress, setProgress] = useState(null)
  const [messages, setMessages] = useState([])

  useEffect(() => {
    isMountedRef.current = true
    return () => { isMountedRef.current = false }
  }, [])

  const pickAndImport = (signal) => async (dispatch) => (
    dispatch(importLibraryItems({ visit, items: await libraryPicker.pick(), signal, onProgress: setProgress }))
  )

  async function start () {
    controllerRef.current = new AbortController()
    setMessages([])
    const { result = [] } = await runCommand(pickAndImport(controllerRef.current.signal), {
      failureMessage: 'Your library didn’t open. Try again.'
    })
    setProgress(null)
    setMessages(result)
    // An import carries on after its visit is closed.
    if (!isMountedRef.current && result.length > 0) showToast({ tone: 'error', message: result.join('\n') })
  }

  return {
    progress,
    messages,
    start,
    cancel: () => controllerRef.current.abort(),
    dismissMessages: (count) => setMessages(messages.slice(count))
  }
}
