// Starting and ending a visit, each with a toast that offers Undo.

import { useEffect, useEffectEvent, useRef } from 'react'
import { useLocation, useNavigate } from 'react-router-native'

import { deleteVisit, endVisit, reopenVisit } from '#core/visits/commands.js'
import { isVisitEmpty } from '#core/visits/cycle.js'
import { buildVisitPath } from '#views/components/visits/visit-paths.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useGoBack } from '#views/hooks/use-go-back.js'
import { useIsTopPage } from '#views/hooks/use-is-top-page.js'
import { useToast } from '#views/hooks/use-toast.js'

export function useIsNewVisit () {
  return useLocation().state?.isNewVisit === true
}

// The toast closes as soon as the visit records anything or another page opens, so that Undo cannot delete work.
export function useStartToast (visit) {
  const navigate = useNavigate()
  const runCommand = useCommand()
  const showToast = useToast()
  const isTopPage = useIsTopPage()
  const canUndo = useIsNewVisit() && isTopPage && isVisitEmpty(visit)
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
}

// Returns a function that ends visit and closes its page.
export function useEndVisit (visit, horse) {
  const navigate = useNavigate()
  const goBack = useGoBack()
  const runCommand = useCommand()
  const showToast = useToast()

  async function undoEnd () {
    const { isDone } = await runCommand(reopenVisit(visit))
    if (isDone) navigate(buildVisitPath(visit))
  }

  return async function endAndClose () {
    const { isDone } = await runCommand(endVisit(visit))
    if (!isDone) return
    await goBack()
    showToast({ message: `${horse.name}’s visit ended`, actionLabel: 'Undo', onAction: undoEnd })
  }
}
