// A voice note's transcript: retried when it has failed, and saved as it is typed.

import { StyleSheet, View } from 'react-native'

import { editTranscript, endTranscriptEditing, retryTranscription } from '#core/media/commands.js'
import { getTranscriptStatus } from '#core/media/transcript-status.js'
import { MAX_TRANSCRIPT_LENGTH } from '#shared/limits.js'
import { getTranscriptText } from '#shared/transcript-text.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { Text } from '#views/components/text.js'
import { TextField } from '#views/components/text-field.js'
import { SaveFailureBanner } from '#views/components/visits/save-failure-banner.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useTypedText } from '#views/hooks/use-typed-text.js'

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

  return (
    <View style={[styles.transcript, style]}>
      {status === 'failed' && (
        <Button variant='secondary' label='Try again' onPress={() => runCommand(retryTranscription(media))} />
      )}
      <TranscriptField transcript={transcript} />
    </View>
  )
}

function TranscriptField ({ transcript }) {
  const typedText = useTypedText({
    value: getTranscriptText(transcript),
    save: (text) => editTranscript(transcript, text),
    endEditing: () => endTranscriptEditing(transcript),
    parseText: (value) => ({ value })
  })
  const { text, changeText, endTyping } = typedText

  return (
    <View>
      <TextField
        multiline
        isLabelHidden
        label='Transcript'
        placeholder={transcript.status === 'done' ? 'No words were heard. Type them here.' : 'Or type what you said'}
        value={text}
        maxLength={MAX_TRANSCRIPT_LENGTH}
        onChangeText={changeText}
        onBlur={endTyping}
      />
      <SaveFailureBanner typedFields={[typedText]} />
    </View>
  )
}

const styles = StyleSheet.create({
  transcript: { gap: SPACING.sm }
})
