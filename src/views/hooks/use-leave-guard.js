import { useContext, useEffect } from 'react'

import { PageContext } from '#views/contexts/page-context.js'

import { useConfirm } from './use-confirm.js'

const DEFAULT_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true
}

// While shouldConfirm is true, the header's button, Android Back and the edge swipe ask before closing the page.
export function useLeaveGuard (shouldConfirm, { onDiscard, ...question } = {}) {
  const { leaveGuardRef } = useContext(PageContext)
  const confirm = useConfirm()

  useEffect(() => {
    if (!shouldConfirm) return
    leaveGuardRef.current = async () => {
      const isConfirmed = await confirm({ ...DEFAULT_QUESTION, ...question })
      if (isConfirmed) await onDiscard?.()
      return isConfirmed
    }
    return () => { leaveGuardRef.current = null }
  })
}
