import Trash from 'lucide-react-native/icons/trash'
import { View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { deleteHorse, restoreHorse, setHorseArchived } from '#core/horses/commands.js'
import { Button } from '#views/components/button.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Switch } from '#views/components/switch.js'
import { TeamSharingSwitch } from '#views/components/teams/team-sharing-switch.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useConfirm } from '#views/hooks/use-confirm.js'
import { useToast } from '#views/hooks/use-toast.js'

// The changes to an existing horse that apply at once, without Save.
export function HorseActions ({ horse }) {
  const navigate = useNavigate()
  const confirm = useConfirm()
  const runCommand = useCommand()
  const showToast = useToast()
  const isArchived = horse.archivedAt !== null

  async function confirmDeletion () {
    const isConfirmed = await confirm({
      title: `Delete ${horse.name}?`,
      message: 'Every visit, photo and recording goes too. You can restore them from Recently deleted for 30 days.',
      confirmLabel: 'Delete',
      isDestructive: true
    })
    if (!isConfirmed || !(await runCommand(deleteHorse(horse.id))).isDone) return

    // Closes the horse's own page as well as this form.
    navigate(-2)
    showToast({
      message: `${horse.name} deleted`,
      actionLabel: 'Undo',
      onAction: () => runCommand(restoreHorse(horse.id))
    })
  }

  return (
    <>
      <View>
        <SectionLabel label='Manage' detail='Saves at once' isAboveRows />
        <TeamSharingSwitch horse={horse} />
        <Switch
          label='Archived'
          description={isArchived ? 'On: never due, and the history is kept' : 'For a horse that you no longer shoe'}
          value={isArchived}
          onChange={(value) => runCommand(setHorseArchived({ horseId: horse.id, isArchived: value }))}
        />
      </View>
      <Button variant='dangerOutline' label='Delete horse' icon={Trash} onPress={confirmDeletion} />
    </>
  )
}
