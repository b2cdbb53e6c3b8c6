import { useWindowDimensions } from 'react-native'

const MAX_SHORT_SCREEN_HEIGHT = 700

// True on phones where decoration must shrink to keep the main action in view.
export function useIsShortScreen () {
  return useWindowDimensions().height <= MAX_SHORT_SCREEN_HEIGHT
}
