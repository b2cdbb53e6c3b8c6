// The visit's footer: the four ways to add media, under whatever stands in their way.

import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import Mic from 'lucide-react-native/icons/mic'
import Video from 'lucide-react-native/icons/video'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { formatCount } from '#shared/format-count.js'
import { SPACING } from '#styles/spacing.js'
import { Banner } from '#views/components/banner.js'
import { TileButton } from '#views/components/tile-button.js'
import { buildPath, PATHS } from '#views/paths.js'

import { CaptureBlockerBanner } from './capture-blocker-banner.js'
import { FailedCapturesBanner } from './failed-captures-banner.js'
import { useCaptureAccess } from './use-capture-access.js'
import { useLibraryImport } from './use-library-import.js'

// The footer does not scroll, so a long list of refused files is shown a few at a time.
const MAX_MESSAGE_COUNT = 3

const CAMERA = { permission: 'camera', path: PATHS.camera }

const CAPTURE_BUTTONS = [
  { label: 'Photo', icon: Camera, captureType: 'photo', ...CAMERA },
  { label: 'Video', icon: Video, captureType: 'video', ...CAMERA, query: { mode: 'video' } },
  { label: 'Voice', icon: Mic, captureType: 'audio', permission: 'microphone', path: PATHS.recordVoiceNote }
]

export function CaptureBar ({ visit }) {
  const navigate = useNavigate()
  const { blocker, checkAccess, dismissBlocker } = useCaptureAccess()
  const library = useLibraryImport(visit)

  async function openCapture ({ permission, captureType, path, query }) {
    if (!await checkAccess({ permission, captureType })) return
    navigate(buildPath(path, { horseId: visit.horseId, visitId: visit.id }, query))
  }

  async function openLibrary () {
    if (await checkAccess({ captureType: 'photo' })) await library.start()
  }

  return (
    <View style={styles.bar}>
      <FailedCapturesBanner visit={visit} isInset />
      <CaptureBlockerBanner blocker={blocker} isInset onDismiss={dismissBlocker} />
      <LibraryBanner library={library} />
      <View style={styles.buttons}>
        {CAPTURE_BUTTONS.map((button, index) => (
          <TileButton
            key={button.label}
            icon={button.icon}
            label={button.label}
            isPrimary={index === 0}
            onPress={() => openCapture(button)}
          />
        ))}
        <TileButton icon={Images} label='Library' isDisabled={library.progress !== null} onPress={openLibrary} />
      </View>
    </View>
  )
}

function LibraryBanner ({ library: { progress, messages, cancel, dismissMessages } }) {
  if (progress) {
    return (
      <Banner isInset tone='info' icon={Images} actionLabel='Cancel' onAction={cancel}>
        Adding {progress.doneCount + 1} of {progress.totalCount}…
      </Banner>
    )
  }
  if (messages.length === 0) return null

  const hiddenCount = messages.length - MAX_MESSAGE_COUNT
  return (
    <Banner
      isInset
      tone='error'
      actionLabel={hiddenCount > 0 ? formatCount(hiddenCount, 'more file') : null}
      onAction={() => dismissMessages(MAX_MESSAGE_COUNT)}
      onDismiss={() => dismissMessages(messages.length)}
    >
      {messages.slice(0, MAX_MESSAGE_COUNT).join('\n')}
    </Banner>
  )
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.sm }
})
