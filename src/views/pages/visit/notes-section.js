import { formatCount } from '#shared/format-count.js'
import { MAX_NOTES_LENGTH } from '#shared/limits.js'
import { SectionLabel } from '#views/components/section-label.js'
import { TextField } from '#views/components/text-field.js'
import { SaveFailureBanner } from '#views/components/visits/save-failure-banner.js'
import { useTypedField } from '#views/components/visits/use-typed-field.js'
import { useLeaveGuard } from '#views/hooks/use-leave-guard.js'

import { useLiveVisit } from './live-visit.js'

const COUNTER_THRESHOLD = 500
const STATUS_LABELS = { saving: 'Saving…', saved: 'Saved', failed: 'Not saved' }

// Text past the limit stays in the field, so that a long paste is never cut short unnoticed.
function parseNotes (text) {
  const excessCount = text.length - MAX_NOTES_LENGTH
  if (excessCount <= 0) return { value: text }
  const error = `Notes hold ${formatCount(MAX_NOTES_LENGTH, 'character')}. The last ` +
    `${formatCount(excessCount, 'character')} won’t be saved.`
  return { value: text.slice(0, MAX_NOTES_LENGTH), error }
}

export function NotesSection ({ visit }) {
  const storedNotes = useLiveVisit(visit, ({ notes }) => notes)
  const notes = useTypedField({ visit, field: 'notes', value: storedNotes, parseText: parseNotes })
  const { text, error, status, hasUnsavedText, changeText, endTyping, discardDraft } = notes
  const remainingCount = MAX_NOTES_LENGTH - text.length
  useLeaveGuard(hasUnsavedText, {
    title: 'Leave your notes unsaved?', message: 'Some haven’t been saved.', onDiscard: discardDraft
  })

  return (
    <>
      <SectionLabel
        label='Notes'
        detail={error ? 'Too long' : STATUS_LABELS[status]}
        detailColor={hasUnsavedText ? 'error' : 'textMuted'}
      />
      <TextField
        label='Notes'
        isLabelHidden
        multiline
        scrollEnabled={false}
        placeholder='What you found, did or advised'
        value={text}
        error={error}
        hint={remainingCount <= COUNTER_THRESHOLD && `${formatCount(remainingCount, 'character')} left`}
        onChangeText={changeText}
        onBlur={endTyping}
      />
      <SaveFailureBanner typedFields={[notes]} />
    </>
  )
}
