import { useNavigate } from 'react-router-native'

import { endVisit, reopenVisit } from '#core/visits/commands.js'
import { buildVisitPath } from '#views/components/visits/visit-paths.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useConfirmLeave } from '#views/hooks/use-confirm-leave.js'
import { useToast } from '#views/hooks/use-toast.js'

// Returns a function that ends visit and closes its page, with a toast that offers Undo.
export function useEndVisit (visit, horse) {
  const navigate = useNavigate()
  const confirmLeave = useConfirmLeave()
  const runCommand = useCommand()
  const showToast = useToast()

  async function undoEnd () {
    const { isDone } = await runCommand(reopenVisit(visit))
    if (isDone) navigate(buildVisitPath(visit))
  }

  return async function endAndClose () {
    if (!await confirmLeave()) return
    const { isDone } = await runCommand(endVisit(visit))
    if (!isDone) return
    navigate(-1)
    showToast({ message: `${horse.name}’s visit ended`, actionLabel: 'Undo', onAction: undoEnd })
  }
}
