// A voice note's transcript: retried when it has failed, and saved as it is typed.

import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { editTranscript, endTranscriptEditing, retryTranscription } from '#core/media/commands.js'
import { getTranscriptStatus } from '#core/media/transcript-status.js'
import { MAX_TRANSCRIPT_LENGTH } from '#shared/limits.js'
import { getTranscriptText } from '#shared/transcript-text.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { Text } from '#views/components/text.js'
import { TextField } from '#views/components/text-field.js'
import { useCommand } from '#views/hooks/use-command.js'

import { useIsOwnRecord } from './use-is-own-record.js'

export function Transcript ({ media, transcript, style }) {
  const runCommand = useCommand()
  const isOwn = useIsOwnRecord(media)
  const status = getTranscriptStatus(transcript)
  if (status === 'pending' && !transcript?.edited) return null

  if (!isOwn) {
    const text = getTranscriptText(transcript)
    return text ? <View style={style}><Text selectable>{text}</Text></View> : null
  }

  const retry = () => runCommand(retryTranscription(media), {
    failureMessage: 'Transcribing needs signal. The voice note is safe; try again when you have some.'
  })

  return (
    <View style={[styles.transcript, style]}>
      {status === 'failed' && <Button variant='secondary' label='Try again' onPress={retry} />}
      <TranscriptField transcript={transcript} />
    </View>
  )
}

function TranscriptField ({ transcript }) {
  const dispatch = useDispatch()
  const runCommand = useCommand()
  // The typed text, until it is stored. Without it the field follows the record.
  const [draft, setDraft] = useState(null)
  const [hasSaveFailed, setHasSaveFailed] = useState(false)

  async function saveText (text) {
    setDraft(text)
    try {
      await dispatch(editTranscript(transcript, text))
      setDraft((current) => current === text ? null : current)
      setHasSaveFailed(false)
    } catch {
      setHasSaveFailed(true)
    }
  }

  return (
    <>
      <TextField
        multiline
        isLabelHidden
        label='Transcript'
        placeholder={transcript.status === 'done' ? 'No words were heard. Type them here.' : 'Or type what you said'}
        value={draft ?? getTranscriptText(transcript)}
        maxLength={MAX_TRANSCRIPT_LENGTH}
        error={hasSaveFailed ? 'Not saved yet. Check that the phone has free space.' : null}
        onChangeText={saveText}
        onBlur={() => runCommand(endTranscriptEditing(transcript))}
      />
      {hasSaveFailed && <Button variant='secondary' label='Save again' onPress={() => saveText(draft)} />}
    </>
  )
}

const styles = StyleSheet.create({
  transcript: { gap: SPACING.sm }
})
