import SearchX from 'lucide-react-native/icons/search-x'
import { useNavigate } from 'react-router-native'

import { Button } from '#views/components/button.js'
import { EmptyState } from '#views/components/empty-state.js'
import { useIsTopPage } from '#views/hooks/use-is-top-page.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { PATHS } from '#views/paths.js'

export function MissingRecordPage ({ recordName = 'record' }) {
  const navigate = useNavigate()
  // A page that has just deleted its own record slides out blank.
  if (!useIsTopPage()) return null

  return (
    <PageLayout title='Not found' isScrollable={false}>
      <EmptyState
        hasPagePadding
        icon={SearchX}
        title={`This ${recordName} isn’t here`}
        message='It may have been deleted, or it’s no longer shared with you. Deleted records are kept for 30 days.'
        actionLabel='Go back'
        onAction={() => navigate(-1)}
      >
        <Button variant='secondary' label='Recently deleted' onPress={() => navigate(PATHS.recentlyDeleted)} />
      </EmptyState>
    </PageLayout>
  )
}
