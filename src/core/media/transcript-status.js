const STATUS_LABELS = { pending: 'Transcription pending', failed: 'Transcription failed' }

// The server creates the transcript once the upload is verified; until then there is none.
export function getTranscriptStatus (transcript) {
  return transcript?.status ?? 'pending'
}

// Returns null for a finished transcript.
export function describeTranscriptStatus (transcript) {
  return STATUS_LABELS[getTranscriptStatus(transcript)] ?? null
}
