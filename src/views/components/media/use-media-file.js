import { useEffect, useEffectEvent, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { ensureMediaFile } from '#core/media/commands.js'
import { selectIsOnline } from '#core/sync/selectors.js'

const LOADING_FILE = { status: 'loading', uri: null, progress: null }

// Returns { status, uri, progress, retry }; status is 'loading', 'ready' or 'failed'. A missing file is downloaded,
// and tried again when the signal returns or its upload finishes. With no media, the status stays 'loading'.
export function useMediaFile (media, variant) {
  const dispatch = useDispatch()
  const isOnline = useSelector(selectIsOnline)
  const [result, setResult] = useState(null)
  const [retryCount, setRetryCount] = useState(0)

  // A list recycles its rows, so a result counts only for the file that it was loaded for.
  const fileId = media ? `${media.id}/${variant}` : null
  const file = result?.fileId === fileId ? result : LOADING_FILE
  const remoteKey = variant === 'thumbnail' ? media?.thumbnailKey : media?.remoteKey

  const loadFile = useEffectEvent((signal) => {
    if (!media || file.status === 'ready') return
    const reportFile = (changes) => signal.aborted || setResult({ ...LOADING_FILE, fileId, ...changes })
    setResult(null)
    dispatch(ensureMediaFile({ media, variant, signal, onProgress: (progress) => reportFile({ progress }) }))
      .then((uri) => reportFile({ status: 'ready', uri }), () => reportFile({ status: 'failed' }))
  })

  useEffect(() => {
    const controller = new AbortController()
    loadFile(controller.signal)
    return () => controller.abort()
  }, [fileId, remoteKey, isOnline, retryCount])

  return { ...file, retry: () => setRetryCount((count) => count + 1) }
}
