// The chips under the search field: each active filter, then a way to add one of each kind.

import ChevronDown from 'lucide-react-native/icons/chevron-down'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { selectConditionOptions } from '#core/conditions/selectors.js'
import { formatCalendarDate } from '#shared/local-time.js'
import { Chip } from '#views/components/chip.js'
import { ChipGroup } from '#views/components/chip-group.js'

import { ConditionsSheet, TagsSheet } from './choice-sheets.js'
import { DatesSheet } from './dates-sheet.js'

function describeDateRange ({ startDate, endDate }) {
  if (endDate === null) return `From ${formatCalendarDate(startDate)}`
  if (startDate === null) return `Up to ${formatCalendarDate(endDate)}`
  return `${formatCalendarDate(startDate)} – ${formatCalendarDate(endDate)}`
}

function ActiveFilter ({ label, onRemove }) {
  return <Chip label={label} aria-label={`Remove filter ${label}`} isFilled trailingIcon={X} onPress={onRemove} />
}

export function FilterBar ({ filters, onChange }) {
  const conditions = useSelector(selectConditionOptions)
  const [openSheet, setOpenSheet] = useState(null)
  const hasDates = filters.startDate !== null || filters.endDate !== null
  const sheetProps = { filters, onChange, onClose: () => setOpenSheet(null) }
  const removeValue = (name, value) => onChange({ [name]: filters[name].filter((other) => other !== value) })
  const removeDates = () => onChange({ startDate: null, endDate: null })

  return (
    <>
      <ChipGroup isScrollable>
        {filters.tags.map((tag) => <ActiveFilter key={tag} label={tag} onRemove={() => removeValue('tags', tag)} />)}
        {filters.conditionIds.map((id) => (
          <ActiveFilter
            key={id}
            label={conditions.find((condition) => condition.id === id)?.label ?? 'Removed condition'}
            onRemove={() => removeValue('conditionIds', id)}
          />
        ))}
        {hasDates && <ActiveFilter label={describeDateRange(filters)} onRemove={removeDates} />}
        <Chip label='Tag' trailingIcon={ChevronDown} onPress={() => setOpenSheet('tags')} />
        <Chip label='Dates' trailingIcon={ChevronDown} onPress={() => setOpenSheet('dates')} />
        <Chip label='Condition' trailingIcon={ChevronDown} onPress={() => setOpenSheet('conditions')} />
      </ChipGroup>
      {openSheet === 'tags' && <TagsSheet {...sheetProps} />}
      {openSheet === 'dates' && <DatesSheet {...sheetProps} />}
      {openSheet === 'conditions' && <ConditionsSheet conditions={conditions} {...sheetProps} />}
    </>
  )
}
