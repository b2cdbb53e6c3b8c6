import { useDispatch, useSelector } from 'react-redux'

import { retryStartup } from '#core/auth/commands.js'
import { selectStartupErrorMessage } from '#core/auth/selectors.js'
import { Button } from '#views/components/button.js'
import { WelcomeLayout } from '#views/layouts/welcome-layout.js'

export function StartupErrorPage () {
  const dispatch = useDispatch()
  const message = useSelector(selectStartupErrorMessage)

  return (
    <WelcomeLayout title='Records didn’t open' message={message}>
      <Button label='Try again' onPress={() => dispatch(retryStartup())} />
    </WelcomeLayout>
  )
}
