import { useContext } from 'react'

import { PageContext } from '#views/contexts/page-context.js'

// False while the page is covered, closing, or on an inactive tab.
export function useIsTopPage () {
  return useContext(PageContext).isTopPage
}
