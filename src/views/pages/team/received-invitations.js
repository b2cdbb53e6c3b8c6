import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsOnline, selectTeam } from '#core/sync/selectors.js'
import { acceptInvitation, declineInvitation } from '#core/teams/commands.js'
import { describeInvitationExpiry } from '#core/teams/invitation-text.js'
import { selectReceivedInvitations } from '#core/teams/selectors.js'
import { isInvitationExpired } from '#shared/team-schemas.js'
import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { Button } from '#views/components/button.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Text } from '#views/components/text.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useNow } from '#views/hooks/use-now.js'

function describeInvitation ({ invitedByName }, { isExpired, team }) {
  if (isExpired) return `This invitation has expired. Ask ${invitedByName} to send a new one.`
  if (team) return `${invitedByName} has invited you. You can be in one team at a time, so leave yours first to accept.`
  return `${invitedByName} has invited you. You’ll see the horses that the team shares, and can add your own visits. ` +
    'Your horses stay private until you share them.'
}

function ReceivedInvitation ({ invitation }) {
  const styles = useStyles()
  const runCommand = useCommand()
  const now = useNow()
  const isOnline = useSelector(selectIsOnline)
  const team = useSelector(selectTeam)
  const isExpired = isInvitationExpired(invitation, now)

  const decline = () => runCommand(declineInvitation(invitation), { successMessage: 'Invitation removed' })
  const accept = () => runCommand(acceptInvitation(invitation), {
    successMessage: `You’ve joined ${invitation.teamName}`
  })

  return (
    <>
      <SectionLabel
        label='Invitation'
        color={isExpired ? 'textMuted' : 'accent'}
        detail={describeInvitationExpiry(invitation, now)}
        detailColor={isExpired ? 'warning' : 'textMuted'}
      />
      <View style={styles.card}>
        <Text variant='header'>{invitation.teamName}</Text>
        <Text color='textSecondary'>{describeInvitation(invitation, { isExpired, team })}</Text>
        <View style={styles.actions}>
          <Button
            variant='secondary'
            label={isExpired ? 'Dismiss' : 'Decline'}
            isDisabled={!isOnline}
            onPress={decline}
            style={styles.action}
          />
          {!isExpired && !team && (
            <Button
              label='Accept'
              isDisabled={!isOnline}
              onPress={accept}
              style={styles.action}
            />
          )}
        </View>
      </View>
    </>
  )
}

export function ReceivedInvitations () {
  const invitations = useSelector(selectReceivedInvitations)
  return invitations.map((invitation) => <ReceivedInvitation key={invitation.id} invitation={invitation} />)
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  actions: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm },
  action: { flex: 1 }
}))
