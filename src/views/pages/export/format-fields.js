import { StyleSheet } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Segmented } from '#views/components/segmented.js'
import { Switch } from '#views/components/switch.js'
import { Text } from '#views/components/text.js'

const FORMAT_OPTIONS = [{ value: 'pdf', label: 'PDF' }, { value: 'zip', label: 'Zip' }]

const FORMAT_TEXTS = {
  pdf: {
    description: 'Each visit in order, with its times, pictures and file fingerprints.',
    notesOn: 'On: notes and transcripts are in the PDF',
    notesOff: 'Off: they won’t see your notes'
  },
  zip: {
    description: 'The original photos and videos, with a list of fingerprints to check them against.',
    notesOn: 'On: voice notes are in the zip',
    notesOff: 'Off: voice notes are left out'
  }
}

// options is { format, includeNotes, includeHistory }; onChange takes those that changed.
export function FormatFields ({ options: { format, includeNotes, includeHistory }, onChange }) {
  const texts = FORMAT_TEXTS[format]

  return (
    <>
      <SectionLabel label='File' />
      <Segmented
        label='File'
        options={FORMAT_OPTIONS}
        value={format}
        onChange={(value) => onChange({ format: value })}
      />
      <Text variant='detail' color='textSecondary' style={styles.description}>{texts.description}</Text>
      <Switch
        label='Include notes'
        description={includeNotes ? texts.notesOn : texts.notesOff}
        value={includeNotes}
        onChange={(value) => onChange({ includeNotes: value })}
      />
      {format === 'pdf' && includeNotes && (
        <Switch
          label='Include edit history'
          description='What was changed, by whom and when'
          value={includeHistory}
          onChange={(value) => onChange({ includeHistory: value })}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  description: { marginVertical: SPACING.sm }
})
