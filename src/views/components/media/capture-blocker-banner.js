import CameraOff from 'lucide-react-native/icons/camera-off'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import MicOff from 'lucide-react-native/icons/mic-off'
import { useNavigate } from 'react-router-native'

import { formatByteSize } from '#core/media/format.js'
import { Banner } from '#views/components/banner.js'
import { useServices } from '#views/hooks/use-services.js'
import { PATHS } from '#views/paths.js'

const DENIED_BANNERS = {
  camera: { icon: CameraOff, message: 'Clinch isn’t allowed to use the camera. You can still add from your library.' },
  microphone: { icon: MicOff, message: 'Clinch isn’t allowed to use the microphone.' }
}

// blocker comes from useCaptureAccess.
export function CaptureBlockerBanner ({ blocker, ...bannerProps }) {
  const navigate = useNavigate()
  const { permissions } = useServices()
  if (!blocker) return null

  if (blocker.deniedPermission) {
    const { icon, message } = DENIED_BANNERS[blocker.deniedPermission]
    return (
      <Banner icon={icon} actionLabel='Open settings' onAction={() => permissions.openSettings()} {...bannerProps}>
        {message}
      </Banner>
    )
  }
  return (
    <Banner icon={HardDrive} actionLabel='Free up space' onAction={() => navigate(PATHS.storage)} {...bannerProps}>
      This phone is too full. It needs {formatByteSize(blocker.missingByteSize)} more space for that.
    </Banner>
  )
}
