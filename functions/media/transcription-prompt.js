// The trade's words, which a speech model would otherwise hear as everyday ones.

import {
  BUILT_IN_CONDITION_LABELS, HOOF_LABELS, SHOE_TYPES, SOUNDNESS_LABELS, WORK_TYPE_LABELS
} from '../shared/vocabulary.js'

const VOCABULARY = [
  ...Object.values(HOOF_LABELS), 'near fore', 'off hind', 'lateral', 'dorsal', 'solar',
  ...Object.values(WORK_TYPE_LABELS),
  ...Object.values(SOUNDNESS_LABELS),
  ...SHOE_TYPES,
  ...Object.values(BUILT_IN_CONDITION_LABELS),
  'frog', 'sulcus', 'coronet', 'pastern', 'fetlock', 'pedal bone', 'breakover', 'clench', 'rasp', 'poultice'
].join(', ').toLowerCase()

// Whisper keeps only the end of a long prompt, so horseName comes last.
export function buildTranscriptionPrompt (horseName) {
  return `A farrier's notes: ${VOCABULARY}. The horse is ${horseName}.`
}
