import { View } from 'react-native'

import { MIN_TOUCH_SIZE, SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { useMaxColumnFontScale } from '#views/hooks/use-max-column-font-scale.js'

import { SelectionFill } from './selection-fill.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

const WIDE_SEGMENT_RATIO = 1.6
const REGULAR_CHARACTER_COUNT = 7

// Segments are equal unless a label needs more room.
function getRelativeWidth ({ label, isWide }) {
  return Math.max(label.length / REGULAR_CHARACTER_COUNT, isWide ? WIDE_SEGMENT_RATIO : 1)
}

// options is [{ value, label, 'aria-label'?, isWide? }].
export function Segmented ({ label, options, value, onChange, isDisabled, style }) {
  const styles = useStyles()
  const maxFontScale = useMaxColumnFontScale()

  return (
    <View role='radiogroup' aria-label={label} style={[styles.group, style]}>
      {options.map((option, index) => {
        const isSelected = option.value === value
        const flexGrow = getRelativeWidth(option)
        return (
          <Touchable
            key={String(option.value)}
            role='radio'
            aria-label={option['aria-label']}
            aria-checked={isSelected}
            isFilled={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flexGrow }, index > 0 && styles.joined, isSelected && styles.selected]}
          >
            <SelectionFill isSelected={isSelected} />
            <Text
              variant={isSelected ? 'monoStrong' : 'mono'}
              color={isSelected ? 'background' : 'text'}
              maxFontSizeMultiplier={maxFontScale}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row' },
  segment: {
    flexBasis: 0,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border
  },
  joined: { borderLeftWidth: 0 },
  selected: { borderColor: colors.text },
  label: { textAlign: 'center' }
}))
