import { useWindowDimensions } from 'react-native'

import { MAX_COMPACT_FONT_SCALE } from '#styles/typography.js'

// True when the system's font scale leaves no room for two columns of text.
export function useIsLargeText () {
  return useWindowDimensions().fontScale >= MAX_COMPACT_FONT_SCALE
}
