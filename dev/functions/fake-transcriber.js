// The Transcriber stand-in: the same text for every recording, after a delay.

import { setTimeout as delay } from 'node:timers/promises'

export const FAKE_TRANSCRIPT_TEXT =
  'Left fore has a small toe crack and some thrush in the frog. Eased the breakover. Check again in six weeks.'

export function createFakeTranscriber ({ delayMs }) {
  return { transcribe: () => delay(delayMs, FAKE_TRANSCRIPT_TEXT) }
}
