import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '#core/sync/selectors.js'

import { Banner } from './banner.js'

export function OfflineBanner ({ children = 'No signal. Everything is saved on this phone.', ...bannerProps }) {
  const isOnline = useSelector(selectIsOnline)
  return isOnline ? null : <Banner icon={WifiOff} {...bannerProps}>{children}</Banner>
}
