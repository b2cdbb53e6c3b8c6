import { editVisit } from '#core/visits/commands.js'
import { useCommand } from '#views/hooks/use-command.js'

// Returns saveChanges(changes), which stores changes to visit and shows a failure. See editVisit.
export function useEditVisit (visit) {
  const runCommand = useCommand()
  return (changes) => runCommand(editVisit(visit, changes))
}
