import { useSelector } from 'react-redux'

import { selectIsOnline, selectTeam } from '#core/sync/selectors.js'
import { leaveTeam } from '#core/teams/commands.js'
import { selectIsTeamOwner, selectUnsentTeamRecordCount } from '#core/teams/selectors.js'
import { formatCount } from '#shared/format-count.js'
import { Button } from '#views/components/button.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useConfirm } from '#views/hooks/use-confirm.js'

// A team cannot outlast its owner's membership, so for the owner leaving closes it.
function getWording (team, isOwner) {
  if (isOwner) {
    return {
      label: 'Close team',
      title: `Close ${team.name}?`,
      message: 'The team ends for everyone, and every horse stops being shared. Each farrier keeps their own horses, ' +
        'with the visits that teammates made to them.',
      successMessage: `${team.name} is closed`
    }
  }
  return {
    label: 'Leave team',
    title: `Leave ${team.name}?`,
    message: 'The team’s horses leave this phone, and yours stop being shared. Each horse’s owner keeps the visits ' +
      'that you made to it.',
    successMessage: `You’ve left ${team.name}`
  }
}

function describeUnsentRecords (recordCount) {
  if (recordCount === 0) return ''
  return `\n\nYou have ${formatCount(recordCount, 'record')} still to send for the team’s horses. ` +
    'Anything unsent when you leave stays only on this phone.'
}

export function LeaveTeamButton ({ style }) {
  const confirm = useConfirm()
  const runCommand = useCommand()
  const isOnline = useSelector(selectIsOnline)
  const unsentCount = useSelector(selectUnsentTeamRecordCount)
  const { label, title, message, successMessage } = getWording(useSelector(selectTeam), useSelector(selectIsTeamOwner))

  async function leave () {
    const isConfirmed = await confirm({
      title, message: message + describeUnsentRecords(unsentCount), confirmLabel: label, isDestructive: true
    })
    if (isConfirmed) await runCommand(leaveTeam(), { successMessage })
  }

  return <Button variant='dangerOutline' label={label} isDisabled={!isOnline} onPress={leave} style={style} />
}
