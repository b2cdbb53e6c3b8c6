// Drives one or two players on a shared timeline. While they play, the leader's time is the position and the other
// player's drift is corrected; while they are paused, the position is the truth and both are sought to it.

import { createRef, useEffect, useEffectEvent, useState } from 'react'

import {
  buildTimeline, getClipTime, getDriftCorrection, getLastFrameTime, hasClipEnded, stepFrames
} from '#core/media/playback.js'

import { useIsPageVisible } from './use-is-page-visible.js'

const POLL_INTERVAL_MS = 100

// The number of clips must not change while the hook is mounted.
export function usePlayback (clips) {
  const isVisible = useIsPageVisible()
  const [playerRefs] = useState(() => clips.map(() => createRef()))
  const [loadedIndexes, setLoadedIndexes] = useState([])
  const [positionMs, setPositionMs] = useState(0)
  const [isPlaying, setIsPlaying] = useState(false)
  const [rate, setRate] = useState(1)
  const [rateFactors, setRateFactors] = useState([])

  const { lengthMs, leaderIndex, frameRate } = buildTimeline(clips)
  const isReady = clips.every((_, index) => loadedIndexes.includes(index))
  const offsetsKey = clips.map((clip) => clip.offsetMs).join()

  function seekPlayers (targetMs) {
    return Promise.all(clips.map((clip, index) => playerRefs[index].current?.seek(getClipTime(clip, targetMs))))
  }

  // Each player's time, as a position on the timeline.
  function readPositions () {
    return Promise.all(clips.map(async (clip, index) => await playerRefs[index].current?.getTime() - clip.offsetMs))
  }

  function correctDrift (index, positionsMs) {
    const leaderPositionMs = positionsMs[leaderIndex]
    if (index === leaderIndex || hasClipEnded(clips[index], leaderPositionMs)) return 1
    const { shouldSeek, rateFactor } = getDriftCorrection({ driftMs: positionsMs[index] - leaderPositionMs, rate })
    if (shouldSeek) playerRefs[index].current?.seek(getClipTime(clips[index], leaderPositionMs))
    return rateFactor
  }

  const pollPlayers = useEffectEvent(async (signal) => {
    const positionsMs = await readPositions()
    if (signal.aborted) return
    setPositionMs(Math.max(0, positionsMs[leaderIndex]))
    setRateFactors(clips.map((_, index) => correctDrift(index, positionsMs)))
  })

  const showPosition = useEffectEvent(() => seekPlayers(positionMs))

  useEffect(() => {
    if (!isPlaying) return
    const controller = new AbortController()
    const intervalId = setInterval(() => pollPlayers(controller.signal), POLL_INTERVAL_MS)
    return () => {
      controller.abort()
      clearInterval(intervalId)
      setRateFactors([])
    }
  }, [isPlaying])

  useEffect(() => {
    if (isReady && !isPlaying) showPosition()
  }, [isReady, isPlaying, positionMs, offsetsKey])

  useEffect(() => {
    if (!isVisible) setIsPlaying(false)
  }, [isVisible])

  function seek (targetMs) {
    setIsPlaying(false)
    setPositionMs(targetMs)
  }

  async function play () {
    if (hasClipEnded(clips[leaderIndex], positionMs)) {
      setPositionMs(0)
      await seekPlayers(0)
    }
    setIsPlaying(true)
  }

  async function pause () {
    if (isPlaying) seek(Math.max(0, (await readPositions())[leaderIndex]))
  }

  function seekFrames (frameCount) {
    const leader = clips[leaderIndex]
    const maxTimeMs = Math.ceil(getLastFrameTime(leader) - leader.offsetMs)
    seek((timeMs) => stepFrames({ timeMs, frameCount, frameRate, maxTimeMs }))
  }

  function handlePlayerError (index) {
    setIsPlaying(false)
    setLoadedIndexes((indexes) => indexes.filter((other) => other !== index))
  }

  function getPlayerProps (index) {
    const isLeader = index === leaderIndex
    return {
      ref: playerRefs[index],
      isPaused: !isPlaying || (!isLeader && hasClipEnded(clips[index], positionMs)),
      rate: rate * (rateFactors[index] ?? 1),
      onLoad: () => setLoadedIndexes((indexes) => [...indexes, index]),
      onError: () => handlePlayerError(index),
      onEnd: () => isLeader && isPlaying && seek(lengthMs)
    }
  }

  return {
    isReady,
    isPlaying,
    positionMs: Math.min(positionMs, lengthMs),
    lengthMs,
    rate,
    setRate,
    play,
    pause,
    seek,
    seekFrames,
    getPlayerProps
  }
}
