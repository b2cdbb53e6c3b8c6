import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import FileDown from 'lucide-react-native/icons/file-down'
import Pencil from 'lucide-react-native/icons/pencil'
import User from 'lucide-react-native/icons/user'
import { useNavigate } from 'react-router-native'

import { setHorseArchived } from '#core/horses/commands.js'
import { useIsOwnRecord } from '#views/components/media/use-is-own-record.js'
import { MenuButton } from '#views/components/menu-button.js'
import { useCommand } from '#views/hooks/use-command.js'
import { buildPath, PATHS } from '#views/paths.js'

export function HorseMenu ({ horse }) {
  const navigate = useNavigate()
  const runCommand = useCommand()
  const isOwnHorse = useIsOwnRecord(horse)
  const { id: horseId, clientId } = horse
  const isArchived = horse.archivedAt !== null
  const editPath = buildPath(PATHS.editHorse, { horseId })

  const items = [
    isOwnHorse && { label: 'Edit horse', icon: Pencil, onPress: () => navigate(editPath) },
    isOwnHorse && { label: 'View client', icon: User, onPress: () => navigate(buildPath(PATHS.client, { clientId })) },
    {
      label: 'Export',
      description: 'A PDF of the visits, or their photos and videos',
      icon: FileDown,
      onPress: () => navigate(buildPath(PATHS.exportVisits, {}, { horseId }))
    },
    isOwnHorse && {
      label: isArchived ? 'Unarchive' : 'Archive',
      description: isArchived ? 'Back on the due list' : 'Sold or died: off the due list, history kept',
      icon: isArchived ? ArchiveRestore : Archive,
      onPress: () => runCommand(setHorseArchived({ horseId, isArchived: !isArchived }))
    }
  ]

  return <MenuButton title={horse.name} items={items} />
}
