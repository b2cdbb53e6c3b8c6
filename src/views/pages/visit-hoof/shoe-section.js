import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { buildRequiredTextSchema } from '#shared/field-schemas.js'
import { getHoof, HOOF_FIELD_NAMES } from '#shared/hooves.js'
import { MAX_LABEL_LENGTH } from '#shared/limits.js'
import { HOOF_POSITIONS, SHOE_TYPES } from '#shared/vocabulary.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { Chip } from '#views/components/chip.js'
import { ChipGroup } from '#views/components/chip-group.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Sheet } from '#views/components/sheet.js'
import { useEditVisit } from '#views/components/visits/use-edit-visit.js'
import { useTextPrompt } from '#views/components/visits/use-text-prompt.js'
import { useToast } from '#views/hooks/use-toast.js'

const shoeTypeSchema = buildRequiredTextSchema(MAX_LABEL_LENGTH, 'Describe the shoe.')

const FORES = { label: 'both fores', positions: ['LF', 'RF'] }
const HINDS = { label: 'both hinds', positions: ['LH', 'RH'] }
const ALL_HOOVES = { label: 'all four', positions: HOOF_POSITIONS }

export function ShoeSection ({ visit, hoofPosition }) {
  const saveChanges = useEditVisit(visit)
  const showToast = useToast()
  const [isPromptOpen, setIsPromptOpen] = useState(false)
  const otherShoePrompt = useTextPrompt({
    title: 'Another shoe',
    label: 'In your own words',
    submitLabel: 'Save',
    schema: shoeTypeSchema,
    onSubmit: saveShoeType,
    onClose: () => setIsPromptOpen(false)
  })

  const getShoeType = (position) => getHoof(visit, position).shoeType
  const shoeType = getShoeType(hoofPosition)
  const shoeTypes = [...new Set([...SHOE_TYPES, ...HOOF_POSITIONS.map(getShoeType).filter(Boolean)])]
  const copyTargets = [FORES, HINDS, ALL_HOOVES].filter(({ positions }) => (
    shoeType !== null && positions.includes(hoofPosition) && positions.some((other) => getShoeType(other) !== shoeType)
  ))

  function saveShoeType (value, positions = [hoofPosition]) {
    return saveChanges(Object.fromEntries(positions.map((position) => [HOOF_FIELD_NAMES[position].shoeType, value])))
  }

  async function copyShoeType ({ label, positions }) {
    const { isDone } = await saveShoeType(shoeType, positions)
    if (isDone) showToast({ message: `${shoeType} on ${label}` })
  }

  return (
    <>
      <SectionLabel label='Shoe' />
      <ChipGroup>
        {shoeTypes.map((option) => (
          <Chip
            key={option}
            label={option}
            isSelected={option === shoeType}
            onPress={() => saveShoeType(option === shoeType ? null : option)}
          />
        ))}
        <Chip label='Other…' aria-label='Other shoe' onPress={() => setIsPromptOpen(true)} />
      </ChipGroup>
      {copyTargets.length > 0 && (
        <View style={styles.copyButtons}>
          {copyTargets.map((target) => (
            <Button
              key={target.label}
              variant='link'
              label={`Same on ${target.label}`}
              onPress={() => copyShoeType(target)}
            />
          ))}
        </View>
      )}
      <Sheet isOpen={isPromptOpen} {...otherShoePrompt} />
    </>
  )
}

const styles = StyleSheet.create({
  copyButtons: {
    flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, marginTop: SPACING.xs, marginBottom: -SPACING.md
  }
})
