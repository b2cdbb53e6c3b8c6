import { useIsTopPage } from '#views/hooks/use-is-top-page.js'

import { useIsForeground } from './use-is-foreground.js'

// False while the page is covered or the app is in the background.
export function useIsPageVisible () {
  const isTopPage = useIsTopPage()
  const isForeground = useIsForeground()
  return isTopPage && isForeground
}
