import { Image, StyleSheet, View } from 'react-native'

import { describeMedia } from '#shared/media-text.js'

import { DownloadOverlay } from './download-status.js'
import { useMediaFile } from './use-media-file.js'

// The whole picture, fitted inside style's box. The thumbnail shows until uri, the original, has been decoded.
export function MediaPicture ({ media, uri, style }) {
  const thumbnail = useMediaFile(media, 'thumbnail')

  return (
    <View accessible role='img' aria-label={describeMedia(media)} style={[StyleSheet.absoluteFill, style]}>
      {[thumbnail.uri, uri].filter(Boolean).map((layerUri) => (
        <Image
          key={layerUri}
          aria-hidden
          source={{ uri: layerUri }}
          resizeMode='contain'
          resizeMethod='scale'
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  )
}

// A photo at full resolution, downloaded if it is not on this phone. children lie over it.
export function MediaImage ({ media, style, children }) {
  const original = useMediaFile(media, 'original')

  return (
    <View style={style}>
      <MediaPicture media={media} uri={original.uri} />
      <DownloadOverlay media={media} file={original} />
      {children}
    </View>
  )
}
