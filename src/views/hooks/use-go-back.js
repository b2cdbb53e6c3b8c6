import { useContext } from 'react'

import { PageContext } from '#views/contexts/page-context.js'

// Returns goBack(), which closes the page if its leave guard agrees. navigate(-1) closes it without asking.
export function useGoBack () {
  return useContext(PageContext).goBack
}
