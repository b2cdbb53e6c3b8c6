import Plus from 'lucide-react-native/icons/plus'
import Users from 'lucide-react-native/icons/users'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectTeam } from '#core/sync/selectors.js'
import { selectShareableHorseEntries } from '#core/teams/selectors.js'
import { EmptyState } from '#views/components/empty-state.js'
import { OfflineBanner } from '#views/components/offline-banner.js'
import { useGoBack } from '#views/hooks/use-go-back.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { PATHS } from '#views/paths.js'

import { HorseChecklist } from './horse-checklist.js'
import { SharingFooter } from './sharing-footer.js'
import { useSharingSelection } from './use-sharing-selection.js'

const TITLE = 'Share horses'

export function TeamHorsesPage () {
  const navigate = useNavigate()
  const goBack = useGoBack()
  const team = useSelector(selectTeam)
  const entries = useSelector(selectShareableHorseEntries)
  const selection = useSharingSelection(entries)

  if (!team) {
    return (
      <PageLayout title={TITLE}>
        <EmptyState
          icon={Users}
          title='You’re not in a team'
          message='Create or join a team to share horses.'
          actionLabel='Go back'
          onAction={goBack}
        />
      </PageLayout>
    )
  }

  if (entries.length === 0) {
    return (
      <PageLayout title={TITLE} subtitle={team.name}>
        <EmptyState
          title='No horses to share'
          message='Add a horse of your own, then share it with the team here.'
          actionLabel='Add horse'
          actionIcon={Plus}
          onAction={() => navigate(PATHS.newHorse)}
        />
      </PageLayout>
    )
  }

  return (
    <PageLayout
      title={TITLE}
      subtitle={team.name}
      banner={<OfflineBanner>No signal. Sharing can’t be changed for now.</OfflineBanner>}
      footer={<SharingFooter changes={selection.changes} />}
      isScrollable={false}
    >
      <HorseChecklist entries={entries} selection={selection} />
    </PageLayout>
  )
}
