// Stand-in camera that needs no webcam. Each photo moves it on to the next hoof drawing.

import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react'
import { View } from 'react-native'

import { FRAME_RATE, startCameraRecording } from './camera-recording.js'
import { drawScene, loadDrawings } from './camera-scene.js'
import { saveJpeg } from './media-elements.js'

const PHOTO_SIZE = { width: 1536, height: 2048 }
const CAPABILITIES = { hasTorch: true, hasSlowMotion: true, maxZoom: 4, frameRate: FRAME_RATE }

export function createCameraView ({ controls, fileCache }) {
  return function CameraView ({ ref, style, mode, zoom = 1, isTorchOn, hasAudio, isActive, onReady, onError }) {
    const canvasRef = useRef(null)
    const photoCountRef = useRef(0)
    const recordingRef = useRef(null)
    const [drawings, setDrawings] = useState(null)

    const getScene = () => ({ drawing: drawings[photoCountRef.current % drawings.length], zoom, isTorchOn })
    const stopRecording = async () => (await recordingRef.current)?.()
    const drawFrame = useEffectEvent(() => canvasRef.current && drawScene(canvasRef.current, getScene()))
    const reportReady = useEffectEvent(() => onReady?.(CAPABILITIES))
    const reportError = useEffectEvent((error) => onError?.(error))

    useEffect(() => {
      loadDrawings().then(setDrawings, reportError)
    }, [])

    useEffect(() => {
      if (!drawings || !isActive) return
      drawFrame()
      reportReady()
      const intervalId = setInterval(drawFrame, 1000 / FRAME_RATE)
      return () => {
        clearInterval(intervalId)
        stopRecording()
      }
    }, [drawings, isActive, mode])

    useImperativeHandle(ref, () => ({
      async takePhoto () {
        if (!drawings || !isActive) throw new Error(`Camera is not ready: isActive=${isActive}`)
        const canvas = new OffscreenCanvas(PHOTO_SIZE.width, PHOTO_SIZE.height)
        drawScene(canvas, getScene())
        photoCountRef.current += 1
        const { uri } = await saveJpeg(fileCache, canvas)
        return { uri }
      },
      // The drawing is always in focus.
      async focus () {},
      async startRecording (options) {
        const source = { canvas: canvasRef.current, hasAudio, controls, fileCache }
        recordingRef.current = startCameraRecording(source, options).catch((error) => { options.onError(error) })
        await recordingRef.current
      },
      stopRecording
    }))

    return (
      <View style={style}>
        <canvas ref={canvasRef} width={480} height={640} style={canvasStyle} />
      </View>
    )
  }
}

const canvasStyle = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }
