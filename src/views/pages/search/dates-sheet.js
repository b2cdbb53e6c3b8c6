import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { addCalendarDays, formatCalendarDate } from '#shared/local-time.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { Chip } from '#views/components/chip.js'
import { ChipGroup } from '#views/components/chip-group.js'
import { MonthGrid } from '#views/components/month-grid.js'
import { SelectField } from '#views/components/select-field.js'
import { Sheet } from '#views/components/sheet.js'
import { useToday } from '#views/hooks/use-today.js'

const PRESETS = [
  { label: 'Last 7 days', dayCount: 7 },
  { label: 'Last 6 weeks', dayCount: 42 },
  { label: 'Last 12 months', dayCount: 365 }
]
const FIELD_LABELS = { startDate: 'From', endDate: 'To' }

// The month grid replaces the sheet's content, because iOS presents one modal at a time.
export function DatesSheet ({ filters, onChange, onClose }) {
  const today = useToday()
  const [editedField, setEditedField] = useState(null)

  function choosePreset (dayCount) {
    onChange({ startDate: addCalendarDays(today, 1 - dayCount), endDate: null })
    onClose()
  }

  function chooseDate (date) {
    onChange({ [editedField]: date })
    setEditedField(null)
  }

  if (editedField !== null) {
    const limits = editedField === 'startDate'
      ? { maxDate: filters.endDate ?? today }
      : { minDate: filters.startDate ?? undefined, maxDate: today }
    const footer = <Button variant='secondary' label='Any date' onPress={() => chooseDate(null)} />
    return (
      <Sheet isOpen title={FIELD_LABELS[editedField]} onClose={onClose} footer={footer}>
        <MonthGrid value={filters[editedField]} onChange={chooseDate} {...limits} />
      </Sheet>
    )
  }

  return (
    <Sheet isOpen title='Dates' onClose={onClose} footer={<Button label='Show visits' onPress={onClose} />}>
      <View style={styles.content}>
        <ChipGroup>
          {PRESETS.map(({ label, dayCount }) => (
            <Chip key={label} label={label} onPress={() => choosePreset(dayCount)} />
          ))}
        </ChipGroup>
        {Object.entries(FIELD_LABELS).map(([field, label]) => (
          <SelectField
            key={field}
            label={label}
            value={filters[field] && formatCalendarDate(filters[field])}
            placeholder='Any date'
            onPress={() => setEditedField(field)}
          />
        ))}
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg }
})
