import Mail from 'lucide-react-native/icons/mail'
import Send from 'lucide-react-native/icons/send'
import X from 'lucide-react-native/icons/x'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '#core/sync/selectors.js'
import { cancelInvitation, inviteMember } from '#core/teams/commands.js'
import { describeInvitationExpiry } from '#core/teams/invitation-text.js'
import { selectIsTeamOwner } from '#core/teams/selectors.js'
import { isInvitationExpired } from '#shared/team-schemas.js'
import { ListRow } from '#views/components/list-row.js'
import { MenuButton } from '#views/components/menu-button.js'
import { IconSquare } from '#views/components/teams/icon-square.js'
import { Text } from '#views/components/text.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useNow } from '#views/hooks/use-now.js'

export function SentInvitationRow ({ invitation, hasDivider }) {
  const runCommand = useCommand()
  const now = useNow()
  const isOnline = useSelector(selectIsOnline)
  const isOwner = useSelector(selectIsTeamOwner)
  const { email } = invitation
  const isExpired = isInvitationExpired(invitation, now)

  const menuItems = [
    {
      label: 'Send again',
      icon: Send,
      onPress: () => runCommand(inviteMember({ email }), { successMessage: `Invitation sent to ${email}` })
    },
    {
      label: 'Cancel invitation',
      icon: X,
      isDestructive: true,
      onPress: () => runCommand(cancelInvitation(invitation), { successMessage: 'Invitation cancelled' })
    }
  ]

  return (
    <ListRow
      leading={<IconSquare icon={Mail} />}
      title={email}
      hasDivider={hasDivider}
      trailing={isOwner && isOnline && <MenuButton label={`Invitation to ${email}`} title={email} items={menuItems} />}
    >
      <Text variant={isExpired ? 'monoStrong' : 'mono'} color={isExpired ? 'warning' : 'textSecondary'}>
        {describeInvitationExpiry(invitation, now)}
      </Text>
    </ListRow>
  )
}
