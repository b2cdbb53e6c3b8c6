// The tag and condition filters. A visit must have every selected value.

import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectTagSuggestions } from '#core/visits/selectors.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { Chip } from '#views/components/chip.js'
import { ChipGroup } from '#views/components/chip-group.js'
import { Sheet } from '#views/components/sheet.js'
import { Text } from '#views/components/text.js'

function ChoiceSheet ({ title, hint, options, selectedIds, onChange, onClose }) {
  function toggleOption (id) {
    onChange(selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id])
  }

  return (
    <Sheet isOpen title={title} onClose={onClose} footer={<Button label='Show visits' onPress={onClose} />}>
      <Text color='textSecondary' style={styles.hint}>{hint}</Text>
      <ChipGroup>
        {options.map(({ id, label }) => (
          <Chip key={id} label={label} isSelected={selectedIds.includes(id)} onPress={() => toggleOption(id)} />
        ))}
      </ChipGroup>
    </Sheet>
  )
}

export function TagsSheet ({ filters, onChange, onClose }) {
  const tags = useSelector(selectTagSuggestions)
  const hint = tags.length > 0
    ? 'Finds visits where the visit or its horse has every tag you tick.'
    : 'No tags yet. Add them to a horse or a visit, then filter by them here.'

  return (
    <ChoiceSheet
      title='Tags'
      hint={hint}
      options={tags.map((tag) => ({ id: tag, label: tag }))}
      selectedIds={filters.tags}
      onChange={(selectedTags) => onChange({ tags: selectedTags })}
      onClose={onClose}
    />
  )
}

export function ConditionsSheet ({ conditions, filters, onChange, onClose }) {
  return (
    <ChoiceSheet
      title='Conditions'
      hint='Finds visits with every condition you tick.'
      options={conditions}
      selectedIds={filters.conditionIds}
      onChange={(conditionIds) => onChange({ conditionIds })}
      onClose={onClose}
    />
  )
}

const styles = StyleSheet.create({
  hint: { marginBottom: SPACING.md }
})
