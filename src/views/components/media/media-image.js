import { Image, StyleSheet, View } from 'react-native'

import { describeMedia } from '#shared/media-text.js'

import { DownloadOverlay } from './download-status.js'
import { useMediaFile } from './use-media-file.js'

const LAYER_PROPS = { 'aria-hidden': true, resizeMode: 'contain', style: StyleSheet.absoluteFill }

// The whole picture, fitted inside its parent. The thumbnail shows until uri, the original, has been decoded.
// Android decodes a large photo at half size unless resizeMethod is 'none', which only zooming needs.
export function MediaPicture ({ media, uri, isZoomable = false }) {
  const thumbnail = useMediaFile(media, 'thumbnail')

  return (
    <View accessible role='img' aria-label={describeMedia(media)} style={StyleSheet.absoluteFill}>
      {thumbnail.uri && <Image source={{ uri: thumbnail.uri }} {...LAYER_PROPS} />}
      {uri && <Image source={{ uri }} resizeMethod={isZoomable ? 'none' : 'auto'} {...LAYER_PROPS} />}
    </View>
  )
}

// A photo's original, downloaded if it is not on this phone. children lie over it.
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
