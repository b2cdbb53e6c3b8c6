// Applies the theme, and chooses between start-up, sign-in, the first-run steps and the app itself.

import { useState } from 'react'
import { useColorScheme } from 'react-native'
import { useSelector } from 'react-redux'

import { selectAuthStatus, selectUser, selectUserId } from '#core/auth/selectors.js'
import { selectPreferences } from '#core/preferences/selectors.js'
import { selectIsRestored } from '#core/sync/selectors.js'
import { ThemeProvider } from '#styles/theme.js'
import { ErrorBoundary } from '#views/components/error-boundary.js'
import { ErrorState } from '#views/components/error-state.js'
import { ConfirmProvider } from '#views/contexts/confirm-context.js'
import { ToastProvider } from '#views/contexts/toast-context.js'
import { Screen } from '#views/layouts/screen.js'
import { Navigator } from '#views/navigation/navigator.js'
import { NamePage } from '#views/pages/sign-in/name-page.js'
import { RestorePage } from '#views/pages/sign-in/restore-page.js'
import { SignInPage } from '#views/pages/sign-in/sign-in-page.js'
import { LaunchPage } from '#views/pages/startup/launch-page.js'
import { StartupErrorPage } from '#views/pages/startup/startup-error-page.js'
import { ROUTES } from '#views/routes.js'

const PAGES_BY_AUTH_STATUS = {
  starting: LaunchPage,
  failed: StartupErrorPage,
  signedOut: SignInPage,
  signedIn: SignedInPages
}

function SignedInPages ({ initialPath }) {
  const hasName = useSelector((state) => Boolean(selectUser(state)?.displayName))
  const isRestored = useSelector(selectIsRestored)
  const [isRestoreSkipped, setIsRestoreSkipped] = useState(false)

  if (!hasName) return <NamePage />
  if (!isRestored && !isRestoreSkipped) return <RestorePage onSkip={() => setIsRestoreSkipped(true)} />
  return <Navigator routes={ROUTES} initialPath={initialPath} />
}

export function Root ({ initialPath }) {
  const systemAppearance = useColorScheme()
  const { appearance } = useSelector(selectPreferences)
  const userId = useSelector(selectUserId)
  const Page = PAGES_BY_AUTH_STATUS[useSelector(selectAuthStatus)]

  // The key discards one account's pages, toast and questions before the next account's are shown.
  return (
    <ThemeProvider isDark={(appearance === 'system' ? systemAppearance : appearance) === 'dark'}>
      <ToastProvider key={userId}>
        <ErrorBoundary renderFallback={(retry) => <Screen isScrollable={false}><ErrorState onRetry={retry} /></Screen>}>
          <ConfirmProvider>
            <Page initialPath={initialPath} />
          </ConfirmProvider>
        </ErrorBoundary>
      </ToastProvider>
    </ThemeProvider>
  )
}
