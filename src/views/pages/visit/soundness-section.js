import { StyleSheet, View } from 'react-native'

import { SOUNDNESS_LABELS } from '#shared/vocabulary.js'
import { SPACING } from '#styles/spacing.js'
import { MAX_COMPACT_FONT_SCALE } from '#styles/typography.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Segmented } from '#views/components/segmented.js'
import { Switch } from '#views/components/switch.js'
import { Text } from '#views/components/text.js'
import { useEditVisit } from '#views/components/visits/use-edit-visit.js'

const OPTIONS = Object.entries(SOUNDNESS_LABELS).map(([value, label]) => ({ value, label }))
const FIELD_LABELS = { soundnessBefore: 'Before', soundnessAfter: 'After' }

// A second tap on the chosen value clears it.
export function SoundnessSection ({ visit }) {
  const saveChanges = useEditVisit(visit)

  return (
    <>
      <SectionLabel label='Soundness' />
      <View style={styles.rows}>
        {Object.entries(FIELD_LABELS).map(([field, label]) => (
          <View key={field} style={styles.row}>
            <Text aria-hidden maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.label}>{label}</Text>
            <Segmented
              label={`Soundness ${label.toLowerCase()}`}
              options={OPTIONS}
              value={visit[field]}
              onChange={(soundness) => saveChanges({ [field]: soundness === visit[field] ? null : soundness })}
              style={styles.control}
            />
          </View>
        ))}
      </View>
      <Switch
        label='Vet advised'
        value={visit.vetAdvised}
        onChange={(vetAdvised) => saveChanges({ vetAdvised })}
        style={styles.vet}
      />
    </>
  )
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: 68 },
  control: { flex: 1 },
  vet: { marginBottom: -SPACING.sm }
})
