import { useSelector } from 'react-redux'

import { useIsTopPage } from './use-is-top-page.js'

const isAlwaysEqual = () => true

// useSelector that keeps its last result while the page is covered, so that typing on one page does not render the
// pages under it.
export function useTopPageSelector (selector, isEqual) {
  return useSelector(selector, useIsTopPage() ? isEqual : isAlwaysEqual)
}
