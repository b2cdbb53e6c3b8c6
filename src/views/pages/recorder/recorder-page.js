import Check from 'lucide-react-native/icons/check'
import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import Pause from 'lucide-react-native/icons/pause'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectIsOnline } from '#core/sync/selectors.js'
import { formatDuration } from '#shared/format-duration.js'
import { MAX_AUDIO_DURATION_MS } from '#shared/limits.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { EmptyState } from '#views/components/empty-state.js'
import { Icon } from '#views/components/icon.js'
import { CaptureBlockerBanner } from '#views/components/media/capture-blocker-banner.js'
import { VisitRoute } from '#views/components/visits/visit-route.js'
import { useCaptureAccess } from '#views/components/media/use-capture-access.js'
import { Text } from '#views/components/text.js'
import { useLeaveGuard } from '#views/hooks/use-leave-guard.js'
import { useToast } from '#views/hooks/use-toast.js'
import { MediaLayout } from '#views/layouts/media-layout.js'

import { LevelMeter } from './level-meter.js'
import { useRecorder } from './use-recorder.js'

const TITLE = 'Voice note'
const MAX_DURATION_TEXT = formatDuration(MAX_AUDIO_DURATION_MS)
const STATUS_LABELS = { starting: 'Starting', recording: '● Recording', paused: 'Paused', saving: 'Saving' }
const SAVED_MESSAGES = {
  limit: `Voice note saved. It reached the ${MAX_DURATION_TEXT} limit.`,
  interruption: 'The recording was interrupted. What you said is saved.'
}

export function RecorderPage () {
  return <VisitRoute Page={RecorderGate} />
}

// Mounts the recording once the microphone and the space for it are assured.
function RecorderGate ({ visit, horse }) {
  const { blocker, checkAccess } = useCaptureAccess()
  const [status, setStatus] = useState('checking')

  async function startIfAllowed () {
    setStatus(await checkAccess({ permission: 'microphone', captureType: 'audio' }) ? 'allowed' : 'stopped')
  }

  function handleError (error) {
    console.warn('Recording failed:', error)
    setStatus('stopped')
  }

  const startOnMount = useEffectEvent(startIfAllowed)
  useEffect(() => { startOnMount() }, [])

  if (status === 'allowed') return <Recording visit={visit} horse={horse} onError={handleError} />
  return (
    <MediaLayout title={TITLE} subtitle={horse.name} banner={<CaptureBlockerBanner blocker={blocker} />}>
      {status === 'stopped' && (
        <EmptyState
          hasPagePadding
          icon={MicOff}
          title='Not recording'
          message={blocker ? null : 'The microphone didn’t work. A call or another app may be using it.'}
          actionLabel='Try again'
          onAction={startIfAllowed}
        />
      )}
    </MediaLayout>
  )
}

function Recording ({ visit, horse, onError }) {
  const navigate = useNavigate()
  const showToast = useToast()
  const isOnline = useSelector(selectIsOnline)

  // A failed save is shown on the visit, with its retry.
  function handleFinished ({ reason, media }) {
    navigate(-1)
    if (media && SAVED_MESSAGES[reason]) showToast({ message: SAVED_MESSAGES[reason] })
  }

  const { status, durationMs, levels, togglePause, saveRecording, discardRecording } = useRecorder({
    visit, onFinished: handleFinished, onError
  })
  const isRecording = status === 'recording'
  const isPaused = status === 'paused'

  useLeaveGuard(isRecording || isPaused, {
    title: 'Discard this voice note?',
    message: 'It hasn’t been saved.',
    cancelLabel: 'Keep it',
    isDark: true,
    onDiscard: discardRecording
  })

  const footer = (
    <>
      {!isOnline && (
        <View style={styles.offlineNote}>
          <Icon icon={WifiOff} size={20} color='textSecondary' />
          <Text variant='detail' color='textSecondary' style={styles.fill}>No signal. The transcript will follow.</Text>
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          variant='secondary'
          size='large'
          icon={isPaused ? Mic : Pause}
          label={isPaused ? 'Resume' : 'Pause'}
          isDisabled={!isRecording && !isPaused}
          onPress={togglePause}
          style={styles.fill}
        />
        <Button
          icon={Check}
          label='Save'
          isDisabled={status === 'starting'}
          isBusy={status === 'saving'}
          onPress={saveRecording}
          style={styles.fill}
        />
      </View>
    </>
  )

  return (
    <MediaLayout title={TITLE} subtitle={horse.name} footer={footer}>
      <View style={styles.body}>
        <Text role='status' variant='label' color={isRecording ? 'accent' : 'textSecondary'}>
          {STATUS_LABELS[status]}
        </Text>
        <Text role='timer' variant='title' allowFontScaling={false} style={styles.timer}>
          {formatDuration(durationMs)}
        </Text>
        <LevelMeter levels={levels} isLive={isRecording} />
        <Text variant='mono' color='textSecondary'>Up to {MAX_DURATION_TEXT}</Text>
      </View>
    </MediaLayout>
  )
}

const styles = StyleSheet.create({
  body: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl, padding: 20 },
  timer: { fontSize: 64, lineHeight: 76 },
  offlineNote: { flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.xs },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  fill: { flex: 1 }
})
