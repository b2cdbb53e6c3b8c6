import { useSelector } from 'react-redux'

import { selectTeamDirectory } from '#core/teams/selectors.js'
import { SectionLabel } from '#views/components/section-label.js'
import { SkeletonRows } from '#views/components/skeleton-rows.js'
import { Text } from '#views/components/text.js'

import { MemberRow } from './member-row.js'
import { SentInvitationRow } from './sent-invitation-row.js'

export function MemberList ({ isLoading }) {
  const directory = useSelector(selectTeamDirectory)

  if (!directory) {
    return (
      <>
        <SectionLabel label='Farriers' isAboveRows={isLoading} />
        {isLoading
          ? <SkeletonRows rowCount={2} />
          : <Text color='textSecondary'>The farriers will be listed once the team loads.</Text>}
      </>
    )
  }

  const { members, invitations } = directory
  return (
    <>
      <SectionLabel label='Farriers' detail={members.length} isAboveRows />
      {members.map((member, index) => (
        <MemberRow key={member.userId} member={member} hasDivider={index < members.length - 1} />
      ))}
      {invitations.length > 0 && <SectionLabel label='Invited' detail={invitations.length} isAboveRows />}
      {invitations.map((invitation, index) => (
        <SentInvitationRow key={invitation.id} invitation={invitation} hasDivider={index < invitations.length - 1} />
      ))}
    </>
  )
}
