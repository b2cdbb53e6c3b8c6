import WifiOff from 'lucide-react-native/icons/wifi-off'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsOnline } from '#core/sync/selectors.js'
import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { Banner } from '#views/components/banner.js'
import { ProgressBar } from '#views/components/progress-bar.js'
import { Text } from '#views/components/text.js'

// Progress or failure of an original's download. file is the result of useMediaFile.
export function DownloadStatus ({ media, file, style }) {
  const styles = useStyles()
  const isOnline = useSelector(selectIsOnline)

  if (file.status === 'loading' && file.progress !== null) {
    return (
      <View style={[styles.progress, style]}>
        <Text variant='mono' color='textSecondary'>Downloading · {Math.round(file.progress * 100)}%</Text>
        <ProgressBar label='Download' progress={file.progress} />
      </View>
    )
  }
  if (file.status !== 'failed') return null
  if (!isOnline) {
    return <Banner isInset icon={WifiOff} style={style}>The original needs signal to download.</Banner>
  }
  if (media.uploadState !== 'done') {
    return <Banner isInset style={style}>Still uploading from the phone that recorded it.</Banner>
  }
  return (
    <Banner isInset tone='error' actionLabel='Try again' onAction={() => file.retry()} style={style}>
      This didn’t download. It is safe in your backup.
    </Banner>
  )
}

// The same, along the top edge of a picture.
export function DownloadOverlay (statusProps) {
  return <DownloadStatus {...statusProps} style={overlayStyles.overlay} />
}

const useStyles = createThemedStyles((colors) => ({
  progress: { gap: SPACING.sm, padding: SPACING.md, backgroundColor: colors.surface }
}))

const overlayStyles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0 }
})
