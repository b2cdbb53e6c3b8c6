import { Button } from '#views/components/button.js'
import { RestoreProgress } from '#views/components/restore-progress.js'
import { WelcomeLayout } from '#views/layouts/welcome-layout.js'

export function RestorePage ({ onSkip }) {
  return (
    <WelcomeLayout
      title='Fetching your records'
      message='Clients, horses and visits are kept on this phone, so they open with no signal.'
    >
      <RestoreProgress />
      <Button variant='secondary' label='Start without waiting' onPress={onSkip} />
    </WelcomeLayout>
  )
}
