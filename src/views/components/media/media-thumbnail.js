import ImageIcon from 'lucide-react-native/icons/image'
import Mic from 'lucide-react-native/icons/mic'
import Play from 'lucide-react-native/icons/play'
import { Image, StyleSheet, View } from 'react-native'

import { createThemedStyles } from '#styles/theme.js'
import { Icon } from '#views/components/icon.js'

import { PictureLabel } from './picture-label.js'
import { useMediaFile } from './use-media-file.js'

// A square, decorative thumbnail: the control around it carries the accessible name. Without size, style sets the
// width. Without media it is a placeholder. label is a caption in its corner; children lie over the picture.
export function MediaThumbnail ({ media, size, label, style, children }) {
  const styles = useStyles()
  const isAudio = media?.kind === 'audio'
  const isVideo = media?.kind === 'video'
  const { status, uri } = useMediaFile(isAudio ? null : media, 'thumbnail')

  return (
    <View aria-hidden style={[styles.frame, size && { width: size, height: size }, style]}>
      {uri && <Image source={{ uri }} resizeMode='cover' style={StyleSheet.absoluteFill} />}
      {isAudio && <Icon icon={Mic} color='textSecondary' />}
      {(!media || status === 'failed') && <Icon icon={ImageIcon} color='border' />}
      {(Boolean(label) || isVideo) && <PictureLabel icon={isVideo ? Play : null}>{label}</PictureLabel>}
      {children}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted
  }
}))
