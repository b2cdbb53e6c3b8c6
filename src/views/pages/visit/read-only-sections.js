import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectPreferences } from '#core/preferences/selectors.js'
import { isVisitEmpty } from '#core/visits/cycle.js'
import { listVisitConditions } from '#shared/hooves.js'
import { describeCondition, describeHoof, describeSoundness, describeWork } from '#shared/visit-text.js'
import { HOOF_LABELS, HOOF_POSITIONS } from '#shared/vocabulary.js'
import { SPACING } from '#styles/spacing.js'
import { VisitMediaSection } from '#views/components/media/visit-media-section.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Tag } from '#views/components/tag.js'
import { TagList } from '#views/components/tag-list.js'
import { Text } from '#views/components/text.js'

import { useLiveVisit } from './live-visit.js'

// Another farrier's visit, as text with no controls. Empty fields are omitted.
export function ReadOnlySections ({ visit }) {
  const { toeLengthUnit } = useSelector(selectPreferences)
  const notes = useLiveVisit(visit, (liveVisit) => liveVisit.notes)
  const isEmpty = useLiveVisit(visit, isVisitEmpty)
  const conditions = listVisitConditions(visit)
  const hooves = HOOF_POSITIONS
    .map((position) => ({ position, description: describeHoof(visit, position, toeLengthUnit) }))
    .filter(({ description }) => description !== null)

  return (
    <>
      {isEmpty && <Text color='textSecondary' style={styles.empty}>Nothing has been recorded.</Text>}
      <TextSection label='Work' text={describeWork(visit)} />
      <VisitMediaSection visit={visit} />
      {conditions.length > 0 && (
        <>
          <SectionLabel label='Symptoms' />
          <TagList>
            {conditions.map((condition) => (
              <Tag key={condition.id} variant='filled' label={describeCondition(condition)} />
            ))}
          </TagList>
        </>
      )}
      <TextSection label='Notes' text={notes.trim()} />
      {visit.tags.length > 0 && <><SectionLabel label='Tags' /><TagList tags={visit.tags} /></>}
      {hooves.length > 0 && <SectionLabel label='Shoes and measurements' />}
      <View style={styles.hooves}>
        {hooves.map(({ position, description }) => (
          <Text key={position}><Text variant='bodyStrong'>{HOOF_LABELS[position]}</Text> · {description}</Text>
        ))}
      </View>
      <TextSection label='Soundness' text={describeSoundness(visit)} />
    </>
  )
}

function TextSection ({ label, text }) {
  return text ? <><SectionLabel label={label} /><Text selectable>{text}</Text></> : null
}

const styles = StyleSheet.create({
  empty: { marginTop: SPACING.lg },
  hooves: { gap: SPACING.xs }
})
