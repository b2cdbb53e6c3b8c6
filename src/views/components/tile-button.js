import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { useMaxColumnFontScale } from '#views/hooks/use-max-column-font-scale.js'

import { Icon } from './icon.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

function getContentColor ({ isPrimary, isSelected }) {
  if (isPrimary) return 'onAccent'
  return isSelected ? 'background' : 'text'
}

// An icon over a label, for a row of equal tiles. Passing isSelected makes the tile one option of a radio group.
export function TileButton ({ icon, label, isPrimary = false, isSelected, style, ...touchableProps }) {
  const styles = useStyles()
  const maxFontScale = useMaxColumnFontScale()
  const color = getContentColor({ isPrimary, isSelected })

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      isFilled={isPrimary || isSelected}
      style={[styles.tile, isPrimary && styles.primary, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      <Icon icon={icon} color={color} />
      <Text variant='captionStrong' color={color} numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>{label}</Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border
  },
  primary: { backgroundColor: colors.accent, borderColor: colors.accent },
  selected: { backgroundColor: colors.text, borderColor: colors.text }
}))
