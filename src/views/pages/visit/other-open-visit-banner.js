import Clock from 'lucide-react-native/icons/clock'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { endVisit, reopenVisit } from '#core/visits/commands.js'
import { selectOwnOpenVisits } from '#core/visits/selectors.js'
import { Banner } from '#views/components/banner.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useToast } from '#views/hooks/use-toast.js'

import { useIsNewVisit } from './use-is-new-visit.js'

// On a visit that has just started, offers to end one that the farrier left open.
export function OtherOpenVisitBanner ({ visit, now }) {
  const runCommand = useCommand()
  const showToast = useToast()
  const isNewVisit = useIsNewVisit()
  const [isDismissed, setIsDismissed] = useState(false)
  const otherVisit = useSelector((state) => selectOwnOpenVisits(state, now).find(({ id }) => id !== visit.id))
  if (!isNewVisit || isDismissed || !otherVisit) return null

  const dismissBanner = () => setIsDismissed(true)

  async function endOtherVisit () {
    const { isDone } = await runCommand(endVisit(otherVisit))
    if (!isDone) return
    const message = `${otherVisit.horseName}’s visit ended`
    showToast({ message, actionLabel: 'Undo', onAction: () => runCommand(reopenVisit(otherVisit)) })
  }

  return (
    <Banner tone='info' icon={Clock} actionLabel='End it' onAction={endOtherVisit} onDismiss={dismissBanner}>
      {otherVisit.horseName}’s visit is still open.
    </Banner>
  )
}
