import { UTCDate } from '@date-fns/utc'
import { addMonths } from 'date-fns/addMonths'
import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { getISODay } from 'date-fns/getISODay'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left'
import ChevronsRight from 'lucide-react-native/icons/chevrons-right'
import { useState } from 'react'
import { View } from 'react-native'

import { addCalendarDays, formatCalendarDate, getCalendarDate } from '#shared/local-time.js'
import { MIN_TOUCH_SIZE, SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { MAX_COMPACT_FONT_SCALE } from '#styles/typography.js'
import { useToday } from '#views/hooks/use-today.js'

import { IconButton } from './icon-button.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su']

const getMonthStart = (date) => `${date.slice(0, 7)}-01`

// Dates are 'YYYY-MM-DD'; minDate and maxDate are inclusive. Weeks start on Monday.
export function MonthGrid ({ value, onChange, minDate, maxDate }) {
  const styles = useStyles()
  const today = useToday()

  function clampDate (date) {
    if (minDate && date < minDate) return minDate
    return maxDate && date > maxDate ? maxDate : date
  }

  const [monthStart, setMonthStart] = useState(getMonthStart(value ?? clampDate(today)))
  const firstDay = new UTCDate(monthStart)
  const dates = Array.from({ length: getDaysInMonth(firstDay) }, (_, index) => addCalendarDays(monthStart, index))

  function getStepProps (monthCount) {
    const target = getMonthStart(clampDate(getCalendarDate(addMonths(firstDay, monthCount).getTime(), 0)))
    return { isDisabled: target === monthStart, onPress: () => setMonthStart(target) }
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton icon={ChevronsLeft} label='Previous year' {...getStepProps(-12)} />
        <IconButton icon={ChevronLeft} label='Previous month' {...getStepProps(-1)} />
        <Text variant='name' aria-live='polite' style={styles.month}>{formatCalendarDate(monthStart, 'MMM yyyy')}</Text>
        <IconButton icon={ChevronRight} label='Next month' {...getStepProps(1)} />
        <IconButton icon={ChevronsRight} label='Next year' {...getStepProps(12)} />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_LABELS.map((label) => (
          <Text key={label} variant='label' color='textMuted' style={styles.weekday}>{label}</Text>
        ))}
      </View>
      <View style={styles.days}>
        <View style={{ width: `${(getISODay(firstDay) - 1) * COLUMN_PERCENT}%` }} />
        {dates.map((date, index) => (
          <Touchable
            key={date}
            aria-label={formatCalendarDate(date, 'd MMMM yyyy') + (date === value ? ', selected' : '')}
            isFilled={date === value}
            isDisabled={clampDate(date) !== date}
            onPress={() => onChange(date)}
            style={[styles.day, date === today && styles.today, date === value && styles.selected]}
          >
            <Text
              variant={date === value || date === today ? 'monoStrong' : 'mono'}
              color={date === value ? 'background' : 'text'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {index + 1}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  )
}

// Rounded down, so that seven columns never exceed the row.
const COLUMN_PERCENT = 14.28

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, textAlign: 'center' },
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.sm },
  weekday: { width: `${COLUMN_PERCENT}%`, textAlign: 'center' },
  days: { height: 6 * MIN_TOUCH_SIZE, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
  day: { width: `${COLUMN_PERCENT}%`, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  today: { borderWidth: 1, borderColor: colors.border },
  selected: { backgroundColor: colors.text, borderColor: colors.text }
}))
