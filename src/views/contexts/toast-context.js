// One toast at a time, for the whole app, so that it outlives the page that raised it.

import { createContext, useEffect, useState } from 'react'

import { SECOND_MS } from '#shared/limits.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

const TOAST_DURATION_MS = 4 * SECOND_MS
const ACTION_TOAST_DURATION_MS = 8 * SECOND_MS

export const CurrentToastContext = createContext(null)
export const ShowToastContext = createContext(null)

export function ToastProvider ({ children }) {
  const [toast, setToast] = useState(null)
  useAnnouncement(toast?.message)

  useEffect(() => {
    // An error stays until it is dismissed or replaced.
    if (!toast || toast.tone === 'error') return
    const timer = setTimeout(() => setToast(null), toast.actionLabel ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <ShowToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  )
}
