import { View } from 'react-native'

import { formatCalendarDate } from '#shared/local-time.js'
import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { MAX_COMPACT_FONT_SCALE } from '#styles/typography.js'
import { Text } from '#views/components/text.js'
import { Touchable } from '#views/components/touchable.js'

// A timeline row: the day and month of date, a calendar date, beside children.
export function DatedRow ({ date, hasDivider, onPress, children }) {
  const styles = useStyles()

  return (
    <Touchable onPress={onPress} style={[styles.row, hasDivider && styles.divided]}>
      <View style={styles.date}>
        <Text variant='header' maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>{formatCalendarDate(date, 'dd')}</Text>
        <Text variant='label' color='textMuted' maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatCalendarDate(date, 'MMM')}
        </Text>
      </View>
      <View style={styles.content}>{children}</View>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  date: { width: 40 },
  content: { flex: 1, gap: 6 }
}))
