// Takes photos in a row, or records video, for the route's visit. The query's mode is 'video' or 'slowMotion';
// without one it is 'photo'.

import Camera from 'lucide-react-native/icons/camera'
import Video from 'lucide-react-native/icons/video'
import Zap from 'lucide-react-native/icons/zap'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSearchParams } from 'react-router-native'

import { describeHoofView, describeMedia } from '#shared/media-text.js'
import { SPACING } from '#styles/spacing.js'
import { Banner } from '#views/components/banner.js'
import { IconButton } from '#views/components/icon-button.js'
import { CaptureBlockerBanner } from '#views/components/media/capture-blocker-banner.js'
import { FailedCapturesBanner } from '#views/components/media/failed-captures-banner.js'
import { HoofLabelPicker } from '#views/components/media/hoof-label-picker.js'
import { VisitRoute } from '#views/components/visits/visit-route.js'
import { useCaptureAccess } from '#views/components/media/use-capture-access.js'
import { useIsPageVisible } from '#views/components/media/use-is-page-visible.js'
import { MediaLayout } from '#views/layouts/media-layout.js'

import { OverlayButton, PhotoOverlay, usePhotoOverlay } from './photo-overlay.js'
import { ShutterRow } from './shutter-row.js'
import { useCameraCapture } from './use-camera-capture.js'
import { Countdown, SoundButton, VideoModePicker } from './video-controls.js'
import { Viewfinder } from './viewfinder.js'

const VIDEO_MODE_LABELS = { video: 'Video', slowMotion: 'Slow motion' }

function describeCaptureSettings ({ mode, labels, hasAudio }) {
  if (mode !== 'photo') return `${VIDEO_MODE_LABELS[mode]} · sound ${hasAudio ? 'on' : 'off'}`
  return labels.hoofPosition ? describeHoofView(labels) : describeMedia({ kind: 'photo', ...labels })
}

export function CameraPage () {
  return <VisitRoute Page={VisitCamera} />
}

function VisitCamera ({ visit, horse }) {
  const [searchParams, setSearchParams] = useSearchParams()
  const isVisible = useIsPageVisible()
  const cameraRef = useRef(null)
  const { blocker, checkAccess } = useCaptureAccess()
  const [isAllowed, setIsAllowed] = useState(false)
  const [capabilities, setCapabilities] = useState(null)
  const [hasFailed, setHasFailed] = useState(false)
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [hasAudio, setHasAudio] = useState(false)
  const [labels, setLabels] = useState({ hoofPosition: null, hoofView: null })

  const mode = searchParams.get('mode') in VIDEO_MODE_LABELS ? searchParams.get('mode') : 'photo'
  const isPhoto = mode === 'photo'
  const setMode = (nextMode) => setSearchParams({ mode: nextMode }, { replace: true })
  const overlay = usePhotoOverlay(visit, labels)
  const capture = useCameraCapture({ visit, cameraRef, mode, labels, hasAudio, checkAccess })
  const isRecording = capture.recordingStartedAt !== null

  // Checked again on return from the system's settings.
  const checkPermission = useEffectEvent(async () => setIsAllowed(await checkAccess({ permission: 'camera' })))
  useEffect(() => {
    if (isVisible && !isAllowed) checkPermission()
  }, [isVisible, isAllowed])

  async function toggleSound () {
    setHasAudio(!hasAudio && await checkAccess({ permission: 'microphone' }))
  }

  function handleCameraError (error) {
    console.warn('Camera failed:', error)
    setCapabilities(null)
    setHasFailed(true)
  }

  const headerButtons = (
    <View style={styles.headerButtons}>
      <IconButton
        icon={isPhoto ? Video : Camera}
        label={isPhoto ? 'Switch to video' : 'Switch to photo'}
        isDisabled={isRecording}
        onPress={() => setMode(isPhoto ? 'video' : 'photo')}
      />
      {capabilities?.hasTorch && (
        <IconButton icon={Zap} label='Torch' isSelected={isTorchOn} onPress={() => setIsTorchOn(!isTorchOn)} />
      )}
    </View>
  )

  const banners = (
    <>
      <FailedCapturesBanner visit={visit} />
      <CaptureBlockerBanner blocker={blocker} />
      {hasFailed && (
        <Banner tone='error' actionLabel='Try again' onAction={() => setHasFailed(false)}>
          The camera stopped. Another app may be using it.
        </Banner>
      )}
    </>
  )

  const controls = (
    <>
      {isPhoto && <HoofLabelPicker labels={labels} onChange={(changes) => setLabels({ ...labels, ...changes })} />}
      {!isPhoto && capabilities?.hasSlowMotion && (
        <VideoModePicker labels={VIDEO_MODE_LABELS} mode={mode} isDisabled={isRecording} onChange={setMode} />
      )}
      <ShutterRow
        visit={visit}
        isPhoto={isPhoto}
        isRecording={isRecording}
        isDisabled={capabilities === null && !isRecording}
        onShutterPress={() => capture.pressShutter()}
      >
        {isPhoto && <OverlayButton overlay={overlay} />}
        {!isPhoto && <SoundButton hasAudio={hasAudio} isDisabled={isRecording} onPress={toggleSound} />}
      </ShutterRow>
    </>
  )

  const subtitle = describeCaptureSettings({ mode, labels, hasAudio })

  return (
    <MediaLayout title={horse.name} subtitle={subtitle} headerRight={headerButtons} banner={banners} footer={controls}>
      {isAllowed && !hasFailed && (
        <Viewfinder
          cameraRef={cameraRef}
          maxZoom={capabilities?.maxZoom ?? 1}
          photoCount={capture.photoCount}
          mode={mode}
          isActive={isVisible}
          isTorchOn={isTorchOn}
          hasAudio={hasAudio}
          onReady={setCapabilities}
          onError={handleCameraError}
        >
          {isPhoto && <PhotoOverlay overlay={overlay} />}
          {!isPhoto && <Countdown startedAt={capture.recordingStartedAt} />}
        </Viewfinder>
      )}
    </MediaLayout>
  )
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row', marginRight: -SPACING.md }
})
