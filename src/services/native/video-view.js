// Plays a video, uncropped, or an audio file. The library counts in seconds and the app in milliseconds.

import { useImperativeHandle, useMemo, useRef } from 'react'
import Video from 'react-native-video'

const PROGRESS_INTERVAL_MS = 100
// iOS sends no onSeek for a seek to the current time, and Android none when a paused player need not buffer.
export const SEEK_TIMEOUT_MS = 300

export function VideoView ({ ref, style, uri, isPaused, rate = 1, isMuted, isLooping, ...listeners }) {
  const { onLoad, onProgress, onEnd, onError } = listeners
  const videoRef = useRef(null)
  const seekResolversRef = useRef([])
  const source = useMemo(() => ({ uri }), [uri])

  useImperativeHandle(ref, () => ({
    getTime: async () => await videoRef.current.getCurrentPosition() * 1000,
    seek: (timeMs) => new Promise((resolve, reject) => {
      seekResolversRef.current.push(resolve)
      setTimeout(resolve, SEEK_TIMEOUT_MS)
      videoRef.current.seek(timeMs / 1000).catch(reject)
    })
  }), [])

  function handleLoad ({ duration, naturalSize }) {
    onLoad?.({ durationMs: Math.round(duration * 1000), width: naturalSize.width, height: naturalSize.height })
  }

  function handleError ({ error }) {
    onError?.(new Error(`Playback failed: uri=${uri}, cause=${error.localizedDescription ?? error.errorString}`))
  }

  return (
    <Video
      ref={videoRef}
      style={style}
      source={source}
      resizeMode='contain'
      paused={isPaused}
      rate={rate}
      muted={isMuted}
      repeat={isLooping}
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      // On Android, a player that takes the audio focus pauses the one beside it.
      disableFocus
      // On iOS, a mounted player would switch the audio session away from a recording. AppDelegate sets it instead.
      disableAudioSessionManagement
      onLoad={handleLoad}
      onProgress={({ currentTime }) => onProgress?.({ timeMs: currentTime * 1000 })}
      onSeek={() => seekResolversRef.current.splice(0).forEach((resolve) => resolve())}
      // The library also reports the end of each loop.
      onEnd={() => !isLooping && onEnd?.()}
      onError={handleError}
    />
  )
}
