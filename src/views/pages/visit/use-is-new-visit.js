import { useLocation } from 'react-router-native'

// True on the page that useStartVisit opened for a visit that it had just created.
export function useIsNewVisit () {
  return useLocation().state?.isNewVisit === true
}
