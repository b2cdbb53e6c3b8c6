// Runs one export at a time and hands its file to the share sheet. Leaving the screen stops the export and removes
// its temporary files.

import { useEffect, useRef, useState } from 'react'
import { useDispatch } from 'react-redux'

import { removeExportFiles } from '#core/export/export-file.js'
import { describeFailure } from '#views/hooks/use-command.js'
import { useServices } from '#views/hooks/use-services.js'
import { useToast } from '#views/hooks/use-toast.js'

const FAILURE_MESSAGE = 'Your records are safe. Check that the phone has free space, then try again.'

function discardExport (services, controller) {
  controller?.abort()
  removeExportFiles(services).catch((error) => console.warn('Removing export files failed:', error))
}

// start takes ({ signal, onProgress }) => thunk, which resolves { file, missingItems }; file is null when every item
// is missing. job is null, or has a status: 'running' (progress), 'incomplete' (file, missingItems), 'ready' (file)
// or 'failed' (message).
export function useExportJob () {
  const dispatch = useDispatch()
  const services = useServices()
  const showToast = useToast()
  const [job, setJob] = useState(null)
  const runRef = useRef(null)

  useEffect(() => () => discardExport(services, runRef.current?.controller), [services])

  async function send (file) {
    setJob({ status: 'ready', file })
    try {
      await services.shareSheet.shareFile(file)
    } catch (error) {
      console.warn('Sharing the export failed:', error)
      showToast({ tone: 'error', message: 'The file couldn’t be handed over. Tap Send to try again.' })
    }
  }

  async function start (createCommand) {
    runRef.current?.controller.abort()
    const controller = new AbortController()
    const { signal } = controller
    runRef.current = { controller, createCommand }
    const onProgress = (progress) => signal.aborted || setJob({ status: 'running', progress })

    onProgress({ label: 'Reading records' })
    try {
      const { file, missingItems } = await dispatch(createCommand({ signal, onProgress }))
      if (signal.aborted) return
      if (missingItems.length > 0) setJob({ status: 'incomplete', file, missingItems })
      else await send(file)
    } catch (error) {
      if (signal.aborted) return
      controller.abort()
      setJob({ status: 'failed', message: describeFailure(error, FAILURE_MESSAGE) })
    }
  }

  function cancel () {
    discardExport(services, runRef.current.controller)
    setJob(null)
  }

  return { job, start, cancel, send: () => send(job.file), retry: () => start(runRef.current.createCommand) }
}
