import Trash from 'lucide-react-native/icons/trash'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { deleteClient, restoreClient } from '#core/clients/commands.js'
import { selectClientHorses } from '#core/clients/selectors.js'
import { formatCount } from '#shared/format-count.js'
import { Button } from '#views/components/button.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useConfirm } from '#views/hooks/use-confirm.js'
import { useToast } from '#views/hooks/use-toast.js'
import { PATHS } from '#views/paths.js'

export function DeleteClientButton ({ client }) {
  const navigate = useNavigate()
  const confirm = useConfirm()
  const runCommand = useCommand()
  const showToast = useToast()
  const horseCount = useSelector((state) => selectClientHorses(state, client.id).length)

  async function confirmDeletion () {
    const scope = `This also deletes their ${formatCount(horseCount, 'horse')}, with every visit, photo and recording. `
    const isConfirmed = await confirm({
      title: `Delete ${client.name}?`,
      message: `${horseCount > 0 ? scope : ''}You can restore them from Recently deleted for 30 days.`,
      confirmLabel: 'Delete',
      isDestructive: true,
      requiredText: 'DELETE'
    })
    if (!isConfirmed || !(await runCommand(deleteClient(client.id))).isDone) return

    navigate(PATHS.clients)
    showToast({
      message: `${client.name} deleted`,
      actionLabel: 'Undo',
      onAction: () => runCommand(restoreClient(client.id))
    })
  }

  return <Button variant='dangerOutline' label='Delete client' icon={Trash} onPress={confirmDeletion} />
}
