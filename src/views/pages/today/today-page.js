import Plus from 'lucide-react-native/icons/plus'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectClients, selectHorses } from '#core/records/selectors.js'
import { Button } from '#views/components/button.js'
import { FirstClientPrompt } from '#views/components/first-client-prompt.js'
import { InvitationBanner } from '#views/components/teams/invitation-banner.js'
import { TabLayout } from '#views/layouts/tab-layout.js'
import { PATHS } from '#views/paths.js'

import { TodayList } from './today-list.js'
import { UnsentBanner } from './unsent-banner.js'

const selectHasRecords = (state) => selectClients(state).length > 0 || selectHorses(state).length > 0

export function TodayPage () {
  const navigate = useNavigate()
  const hasRecords = useSelector(selectHasRecords)

  return (
    <TabLayout
      title='Today'
      isScrollable={false}
      banner={<><UnsentBanner /><InvitationBanner /></>}
      footer={hasRecords && <Button label='New visit' icon={Plus} onPress={() => navigate(PATHS.pickHorse)} />}
    >
      {hasRecords ? <TodayList /> : <FirstClientPrompt />}
    </TabLayout>
  )
}
