import { useState } from 'react'
import { View } from 'react-native'

import { addCondition, removeCondition, toggleHoofCondition } from '#core/conditions/visit-conditions.js'
import { listVisitConditions } from '#shared/hooves.js'
import { joinParts } from '#shared/visit-text.js'
import { HOOF_LABELS, HOOF_POSITIONS } from '#shared/vocabulary.js'
import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { Button } from '#views/components/button.js'
import { Chip } from '#views/components/chip.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Text } from '#views/components/text.js'
import { ConditionChips } from '#views/components/visits/condition-chips.js'
import { useEditVisit } from '#views/components/visits/use-edit-visit.js'

// One tap records a symptom and shows its hooves, which are optional. A tap on a recorded symptom shows its hooves
// first and removes it only on the next, so that a stray tap loses nothing.
export function SymptomsSection ({ visit, lastVisit }) {
  const saveChanges = useEditVisit(visit)
  const [activeId, setActiveId] = useState(null)
  const conditionsById = new Map(listVisitConditions(visit).map((condition) => [condition.id, condition]))
  const activeCondition = conditionsById.get(activeId)

  function getChipProps ({ id, label }) {
    const hoofPositions = conditionsById.get(id)?.hoofPositions
    return { isSelected: conditionsById.has(id), label: joinParts([label, hoofPositions?.join(' ')]) }
  }

  function pressCondition (condition) {
    setActiveId(condition.id)
    if (!conditionsById.has(condition.id)) saveChanges((stored) => addCondition(stored, condition))
    else if (condition.id === activeId) saveChanges((stored) => removeCondition(stored, condition))
  }

  return (
    <>
      <SectionLabel label='Symptoms' />
      <ConditionChips visit={visit} lastVisit={lastVisit} getChipProps={getChipProps} onPress={pressCondition} />
      {activeCondition && <HoofPanel condition={activeCondition} saveChanges={saveChanges} />}
    </>
  )
}

function HoofPanel ({ condition, saveChanges }) {
  const styles = useStyles()

  return (
    <View style={styles.panel}>
      <View style={styles.heading}>
        <Text variant='detail' color='textSecondary' style={styles.question}>
          <Text variant='detailStrong'>{condition.label}:</Text> which hoof?
        </Text>
        <Button
          variant='link'
          label='Remove'
          aria-label={`Remove ${condition.label}`}
          onPress={() => { saveChanges((stored) => removeCondition(stored, condition)) }}
        />
      </View>
      <View style={styles.hooves}>
        {HOOF_POSITIONS.map((position) => (
          <Chip
            key={position}
            label={position}
            aria-label={`${condition.label}, ${HOOF_LABELS[position].toLowerCase()}`}
            isSelected={condition.hoofPositions.includes(position)}
            onPress={() => saveChanges((stored) => toggleHoofCondition(stored, condition, position))}
            style={styles.hoof}
          />
        ))}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    marginTop: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  question: { flex: 1 },
  hooves: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  hoof: { flexGrow: 1 }
}))
