import { useWindowDimensions } from 'react-native'

import { MAX_COMPACT_FONT_SCALE } from '#styles/typography.js'

// The window width that the widest row of tiles or segments needs at a font scale of 1.
const UNSCALED_ROW_WIDTH = 300

// Returns the maxFontSizeMultiplier at which a word still fits its tile or segment.
export function useMaxColumnFontScale () {
  const { width } = useWindowDimensions()
  return Math.min(Math.max(width / UNSCALED_ROW_WIDTH, 1), MAX_COMPACT_FONT_SCALE)
}
