import { useEffect, useEffectEvent, useRef } from 'react'
import { useNavigate } from 'react-router-native'

import { deleteVisit } from '#core/visits/commands.js'
import { isVisitEmpty } from '#core/visits/cycle.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useIsTopPage } from '#views/hooks/use-is-top-page.js'
import { useToast } from '#views/hooks/use-toast.js'

import { useLiveVisit } from './live-visit.js'
import { useIsNewVisit } from './use-is-new-visit.js'

// The toast closes as soon as the visit records anything or another page opens, so that Undo cannot delete work.
// It is a component, not a hook, so that the first keystroke does not render the whole page.
export function StartToast ({ visit }) {
  const navigate = useNavigate()
  const runCommand = useCommand()
  const showToast = useToast()
  const isTopPage = useIsTopPage()
  const isEmpty = useLiveVisit(visit, isVisitEmpty)
  const canUndo = useIsNewVisit() && isTopPage && isEmpty
  const hasClosedRef = useRef(false)

  const undoStart = useEffectEvent(() => {
    navigate(-1)
    runCommand(deleteVisit(visit))
  })

  useEffect(() => {
    hasClosedRef.current ||= !canUndo
    if (hasClosedRef.current) return
    const toast = { message: 'Visit started', actionLabel: 'Undo', onAction: () => undoStart() }
    showToast(toast)
    return () => showToast((current) => current === toast ? null : current)
  }, [canUndo, showToast])

  return null
}
