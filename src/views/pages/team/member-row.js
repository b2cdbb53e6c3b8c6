import UserMinus from 'lucide-react-native/icons/user-minus'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUser } from '#core/auth/selectors.js'
import { selectIsOnline } from '#core/sync/selectors.js'
import { removeMember } from '#core/teams/commands.js'
import { getMemberName, selectIsTeamOwner } from '#core/teams/selectors.js'
import { SPACING } from '#styles/spacing.js'
import { IconButton } from '#views/components/icon-button.js'
import { Initials } from '#views/components/initials.js'
import { ListRow } from '#views/components/list-row.js'
import { Text } from '#views/components/text.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useConfirm } from '#views/hooks/use-confirm.js'

export function MemberRow ({ member, hasDivider }) {
  const confirm = useConfirm()
  const runCommand = useCommand()
  const isOnline = useSelector(selectIsOnline)
  const isSelf = useSelector(selectUser).id === member.userId
  const canRemove = useSelector(selectIsTeamOwner) && !isSelf
  const [isRemoving, setIsRemoving] = useState(false)
  const name = getMemberName(member)

  async function remove () {
    const isConfirmed = await confirm({
      title: `Remove ${name}?`,
      message: 'They lose the team’s horses at once, and the team loses theirs. You keep the visits they made to ' +
        'your horses. Anything still unsent on their phone won’t reach you.',
      confirmLabel: 'Remove',
      isDestructive: true
    })
    if (!isConfirmed) return
    setIsRemoving(true)
    await runCommand(removeMember(member), { successMessage: `${name} has been removed` })
    setIsRemoving(false)
  }

  return (
    <ListRow
      leading={<Initials name={name} />}
      title={isSelf ? `${name} (you)` : name}
      detail={member.role === 'owner' && 'Owner'}
      hasDivider={hasDivider}
      trailing={canRemove && (
        <IconButton
          icon={UserMinus}
          label={`Remove ${name}`}
          isDisabled={!isOnline || isRemoving}
          onPress={remove}
          style={styles.remove}
        />
      )}
    >
      <Text variant='detail' color='textSecondary' numberOfLines={1}>{isRemoving ? 'Removing…' : member.email}</Text>
    </ListRow>
  )
}

const styles = StyleSheet.create({
  remove: { marginRight: -SPACING.md }
})
