import Mic from 'lucide-react-native/icons/mic'
import Repeat from 'lucide-react-native/icons/repeat'
import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { buildClip } from '#core/media/playback.js'
import { describeTranscriptStatus } from '#core/media/transcript-status.js'
import { selectTranscript } from '#core/records/selectors.js'
import { getTranscriptText } from '#shared/transcript-text.js'
import { PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { Icon } from '#views/components/icon.js'
import { IconButton } from '#views/components/icon-button.js'
import { PlaybackControls } from '#views/components/media/playback-controls.js'
import { PlayerSurface } from '#views/components/media/player-surface.js'
import { usePlayback } from '#views/components/media/use-playback.js'
import { useTranscriptPolling } from '#views/components/media/use-transcript-polling.js'
import { Text } from '#views/components/text.js'

// Plays a video or a voice note.
export function Player ({ media }) {
  const playback = usePlayback([buildClip(media)])
  const [isLooping, setIsLooping] = useState(false)
  const isAudio = media.kind === 'audio'
  // Slowed sound is only noise.
  const playerProps = { ...playback.getPlayerProps(0), isLooping, isMuted: playback.rate !== 1 }

  const loopButton = !isAudio && (
    <IconButton icon={Repeat} label='Loop' isSelected={isLooping} onPress={() => setIsLooping(!isLooping)} />
  )

  return (
    <>
      <PlayerSurface media={media} playerProps={playerProps} style={styles.surface}>
        {isAudio && <TranscriptText media={media} />}
      </PlayerSurface>
      <PlaybackControls playback={playback} isAudio={isAudio} accessory={loopButton} />
    </>
  )
}

function TranscriptText ({ media }) {
  const transcript = useSelector((state) => selectTranscript(state, media.horseId, media.id))
  const text = getTranscriptText(transcript)
  const statusText = describeTranscriptStatus(transcript) ?? 'No words were heard'
  useTranscriptPolling([media])

  return (
    <ScrollView focusable contentContainerStyle={styles.transcript}>
      <Icon icon={Mic} size={48} color='border' />
      {text ? <Text selectable>{text}</Text> : <Text variant='mono' color='textSecondary'>{statusText}</Text>}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  transcript: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: PAGE_PADDING }
})
