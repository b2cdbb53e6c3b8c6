// Stand-in for the native player, on a <video> element.

import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import { View } from 'react-native'

import { getVideoMetadata } from './media-elements.js'

const PROGRESS_INTERVAL_MS = 100

export function VideoView ({ ref, style, uri, isPaused, rate = 1, isMuted, isLooping, ...listeners }) {
  const { onLoad, onProgress, onEnd, onError } = listeners
  const videoRef = useRef(null)

  const getTimeMs = () => (videoRef.current?.currentTime ?? 0) * 1000
  const reportProgress = useEffectEvent(() => onProgress?.({ timeMs: getTimeMs() }))
  // pause() rejects a pending play() with AbortError, and the error event reports a source that cannot load.
  const playUnlessPaused = useEffectEvent(() => {
    if (!isPaused) videoRef.current?.play().catch((error) => error.name === 'NotAllowedError' && onError?.(error))
  })

  useEffect(() => {
    Object.assign(videoRef.current, { defaultPlaybackRate: rate, playbackRate: rate })
  }, [rate])

  useEffect(() => {
    if (isPaused) return
    const video = videoRef.current
    playUnlessPaused()
    const intervalId = setInterval(reportProgress, PROGRESS_INTERVAL_MS)
    return () => {
      clearInterval(intervalId)
      video.pause()
    }
  }, [isPaused, uri])

  useImperativeHandle(ref, () => ({
    getTime: async () => getTimeMs(),
    async seek (timeMs) {
      const video = videoRef.current
      video.currentTime = timeMs / 1000
      if (video.seeking) await new Promise((resolve) => video.addEventListener('seeked', resolve, { once: true }))
      // A native player that has ended resumes after a seek unless it is paused.
      if (!video.ended) playUnlessPaused()
    }
  }), [])

  return (
    <View style={style}>
      <video
        ref={videoRef}
        src={uri}
        muted={isMuted}
        loop={isLooping}
        playsInline
        preload='auto'
        style={videoStyle}
        onLoadedData={(event) => onLoad?.(getVideoMetadata(event.target))}
        onEnded={() => onEnd?.()}
        onError={(event) => onError?.(new Error(`Playback failed: uri=${uri}, cause=${event.target.error.message}`))}
      />
    </View>
  )
}

const videoStyle = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }
