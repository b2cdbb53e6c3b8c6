import Users from 'lucide-react-native/icons/users'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { syncNow } from '#core/sync/commands.js'
import { selectIsOnline, selectTeam } from '#core/sync/selectors.js'
import { selectIsTeamOwner, selectReceivedInvitations } from '#core/teams/selectors.js'
import { SPACING } from '#styles/spacing.js'
import { Banner } from '#views/components/banner.js'
import { EmptyState } from '#views/components/empty-state.js'
import { OfflineBanner } from '#views/components/offline-banner.js'
import { SectionLabel } from '#views/components/section-label.js'
import { useTeamDirectory } from '#views/components/teams/use-team-directory.js'
import { Text } from '#views/components/text.js'
import { PageLayout } from '#views/layouts/page-layout.js'

import { CreateTeamButton } from './create-team-button.js'
import { InviteButton } from './invite-button.js'
import { LeaveTeamButton } from './leave-team-button.js'
import { ReceivedInvitations } from './received-invitations.js'
import { MemberList } from './member-list.js'
import { SharingSummary } from './sharing-summary.js'

export function TeamPage () {
  const dispatch = useDispatch()
  const team = useSelector(selectTeam)
  const isOwner = useSelector(selectIsTeamOwner)
  const isOnline = useSelector(selectIsOnline)
  const hasInvitations = useSelector(selectReceivedInvitations).length > 0
  const { hasFailed, reload } = useTeamDirectory()

  const banner = (
    <>
      <OfflineBanner>No signal. You can’t change the team for now.</OfflineBanner>
      {hasFailed && (
        <Banner tone='error' actionLabel='Try again' onAction={reload}>
          {team ? 'The team couldn’t be loaded.' : 'Invitations couldn’t be checked.'} Your records are safe.
        </Banner>
      )}
    </>
  )

  const refresh = () => Promise.all([dispatch(syncNow()), reload()])
  const pageProps = { title: 'Team', banner, onRefresh: refresh, contentStyle: styles.content }

  if (team) {
    return (
      <PageLayout {...pageProps} subtitle={team.name} footer={isOwner && <InviteButton />}>
        <SharingSummary />
        <MemberList isLoading={isOnline && !hasFailed} />
        <ReceivedInvitations />
        <LeaveTeamButton style={styles.leave} />
      </PageLayout>
    )
  }

  if (hasInvitations) {
    return (
      <PageLayout {...pageProps}>
        <ReceivedInvitations />
        <SectionLabel label='Or start your own' />
        <Text color='textSecondary'>You can be in one team at a time.</Text>
        <CreateTeamButton variant='secondary' style={styles.create} />
      </PageLayout>
    )
  }

  return (
    <PageLayout {...pageProps}>
      <EmptyState
        icon={Users}
        title='Work as a team'
        message='Share chosen horses with an apprentice or partner. They see the history and add their own visits.'
      >
        <CreateTeamButton style={styles.create} />
        <Text variant='detail' color='textSecondary'>
          Joining someone else’s team? Their invitation will appear here.
        </Text>
      </EmptyState>
    </PageLayout>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  create: { marginTop: SPACING.md },
  leave: { marginTop: SPACING.xl }
})
