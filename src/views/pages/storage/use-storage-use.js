import { useEffect, useRef, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { formatByteSize } from '#core/media/format.js'
import { freeUpSpace, measureStorageUse } from '#core/media/storage-use.js'
import { selectIsHistoryLoaded } from '#core/records/selectors.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useToast } from '#views/hooks/use-toast.js'

// usage is the result of measureStorageUse, or null until it is known. progress is non-null while space is freed.
export function useStorageUse () {
  const dispatch = useDispatch()
  const runCommand = useCommand()
  const showToast = useToast()
  const isHistoryLoaded = useSelector(selectIsHistoryLoaded)
  const controllerRef = useRef(null)
  const [usage, setUsage] = useState(null)
  const [hasFailed, setHasFailed] = useState(false)
  const [progress, setProgress] = useState(null)
  const [measurementCount, setMeasurementCount] = useState(0)

  useEffect(() => {
    if (isHistoryLoaded) dispatch(measureStorageUse()).then(setUsage, () => setHasFailed(true))
  }, [dispatch, isHistoryLoaded, measurementCount])

  function measureAgain () {
    setUsage(null)
    setHasFailed(false)
    setMeasurementCount((count) => count + 1)
  }

  async function removeOriginals () {
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current
    setProgress(0)
    const { isDone, result } = await runCommand(
      freeUpSpace({ removableFiles: usage.removableFiles, signal, onProgress: setProgress }),
      { failureMessage: 'Some files couldn’t be removed. Nothing is lost.' }
    )
    setProgress(null)
    measureAgain()
    if (isDone) showToast({ message: `${formatByteSize(result)} freed` })
  }

  return { usage, hasFailed, progress, measureAgain, removeOriginals, cancel: () => controllerRef.current.abort() }
}
