import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectUser } from '#core/auth/selectors.js'
import { selectIsOnline, selectTeam } from '#core/sync/selectors.js'
import { setHorseSharing } from '#core/teams/commands.js'
import { Switch } from '#views/components/switch.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useConfirm } from '#views/hooks/use-confirm.js'
import { useToast } from '#views/hooks/use-toast.js'

function describeSharing ({ isShared, isPending, isOnline }) {
  if (isPending) return isShared ? 'Sharing…' : 'Stopping…'
  const state = isShared ? 'On: teammates see the whole history and notes' : 'Off: only you see this horse'
  return isOnline ? state : `${state}. Changing this needs signal.`
}

// Renders only for the horse's owner, and only while they are in a team.
export function TeamSharingSwitch ({ horse, style }) {
  const confirm = useConfirm()
  const showToast = useToast()
  const runCommand = useCommand()
  const user = useSelector(selectUser)
  const team = useSelector(selectTeam)
  const isOnline = useSelector(selectIsOnline)
  const [pendingValue, setPendingValue] = useState(null)

  if (!team || horse.ownerId !== user.id) return null

  const isPending = pendingValue !== null
  const isShared = pendingValue ?? horse.sharedWithTeam

  function confirmSharing () {
    return confirm({
      title: `Share ${horse.name}?`,
      message: `Everyone in ${team.name} will see this horse’s whole history and notes, and can add their own ` +
        'visits. Of the client, they see only the name and yard.',
      confirmLabel: 'Share horse'
    })
  }

  async function changeSharing (shouldShare) {
    // Disabling the row would also fade the text that explains why.
    if (!isOnline) return showToast({ message: 'No signal. Sharing can’t be changed for now.' })
    if (shouldShare && !await confirmSharing()) return
    setPendingValue(shouldShare)
    await runCommand(setHorseSharing({ changes: [{ horse, isShared: shouldShare }] }), {
      successMessage: shouldShare ? `${horse.name} is shared with your team` : `${horse.name} is no longer shared`
    })
    setPendingValue(null)
  }

  return (
    <Switch
      label='Share with team'
      description={describeSharing({ isShared, isPending, isOnline })}
      value={isShared}
      isDisabled={isPending}
      onChange={changeSharing}
      style={style}
    />
  )
}
