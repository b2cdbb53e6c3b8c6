import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Banner } from '#views/components/banner.js'
import { useServices } from '#views/hooks/use-services.js'

import { DownloadOverlay } from './download-status.js'
import { MediaPicture } from './media-image.js'
import { useMediaFile } from './use-media-file.js'

// The picture of a video or the hidden player of a voice note, downloaded if need be. playerProps go to VideoView.
export function PlayerSurface ({ media, playerProps, style, children }) {
  const { VideoView } = useServices()
  const file = useMediaFile(media, 'original')
  const [hasFailed, setHasFailed] = useState(false)
  const isPlayable = file.status === 'ready' && !hasFailed

  function handleError (error) {
    setHasFailed(true)
    playerProps.onError(error)
  }

  return (
    <View style={style}>
      {media.kind === 'video' && !isPlayable && <MediaPicture media={media} />}
      {isPlayable && (
        <VideoView {...playerProps} uri={file.uri} onError={handleError} style={StyleSheet.absoluteFill} />
      )}
      {children}
      <DownloadOverlay media={media} file={file} />
      {hasFailed && (
        <Banner isInset tone='error' actionLabel='Try again' onAction={() => setHasFailed(false)}>
          This won’t play on this phone. The file is kept.
        </Banner>
      )}
    </View>
  )
}
