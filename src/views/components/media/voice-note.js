// A voice note on a visit: playback in place, and its transcript.

import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { useEffect, useState } from 'react'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { describeTranscriptStatus } from '#core/media/transcript-status.js'
import { selectTranscript } from '#core/records/selectors.js'
import { describeMedia } from '#shared/media-text.js'
import { formatVisitTime, joinParts } from '#shared/visit-text.js'
import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { IconButton } from '#views/components/icon-button.js'
import { ProgressBar } from '#views/components/progress-bar.js'
import { Text } from '#views/components/text.js'
import { Touchable } from '#views/components/touchable.js'
import { useIsTopPage } from '#views/hooks/use-is-top-page.js'
import { useServices } from '#views/hooks/use-services.js'
import { useToast } from '#views/hooks/use-toast.js'

import { DownloadStatus } from './download-status.js'
import { Transcript } from './transcript.js'
import { useMediaFile } from './use-media-file.js'

// One voice note plays at a time, so the list holds isPlaying.
export function VoiceNote ({ visit, media, isPlaying, onPlayingChange, onOpen }) {
  const styles = useStyles()
  const isTopPage = useIsTopPage()
  const transcript = useSelector((state) => selectTranscript(state, media.horseId, media.id))
  const statusText = joinParts([describeTranscriptStatus(transcript), media.addedLater && 'Added later'])
  // The player is mounted from the first tap on Play until the end, so that a pause keeps its position.
  const [isStarted, setIsStarted] = useState(false)

  useEffect(() => {
    if (isPlaying && !isTopPage) onPlayingChange(false)
  }, [isPlaying, isTopPage, onPlayingChange])

  function togglePlaying () {
    setIsStarted(true)
    onPlayingChange(!isPlaying)
  }

  function stopPlaying () {
    setIsStarted(false)
    onPlayingChange(false)
  }

  return (
    <View style={styles.note}>
      <View style={styles.header}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause voice note' : 'Play voice note'}
          onPress={togglePlaying}
        />
        <Touchable onPress={onOpen} style={styles.summary}>
          <View style={styles.titleRow}>
            <Text style={styles.title}>{describeMedia(media)}</Text>
            <Text variant='mono' color='textSecondary'>{formatVisitTime(visit, media.capturedAt)}</Text>
          </View>
          {statusText && <Text variant='mono' color='textSecondary'>{statusText}</Text>}
        </Touchable>
      </View>
      {isStarted && <AudioPlayer media={media} isPlaying={isPlaying} onStop={stopPlaying} />}
      <Transcript media={media} transcript={transcript} style={styles.transcript} />
    </View>
  )
}

function AudioPlayer ({ media, isPlaying, onStop }) {
  const { VideoView } = useServices()
  const showToast = useToast()
  const file = useMediaFile(media, 'original')
  const [timeMs, setTimeMs] = useState(0)
  if (file.status !== 'ready') return <DownloadStatus media={media} file={file} />

  function handleError () {
    showToast({ tone: 'error', message: 'This voice note won’t play on this phone. The file is kept.' })
    onStop()
  }

  return (
    <>
      <VideoView
        uri={file.uri}
        isPaused={!isPlaying}
        onProgress={(progress) => setTimeMs(progress.timeMs)}
        onEnd={onStop}
        onError={handleError}
      />
      <ProgressBar label='Playback' height={3} progress={Math.min(timeMs / media.durationMs, 1)} />
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  note: { marginTop: 10, borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, minHeight: 56, justifyContent: 'center', paddingVertical: SPACING.sm, paddingRight: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  transcript: { padding: SPACING.md, paddingTop: SPACING.xs }
}))
