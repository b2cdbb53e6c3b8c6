import { Linking } from 'react-native'
import { VisionCamera } from 'react-native-vision-camera'

const PERMISSIONS = {
  camera: {
    getStatus: () => VisionCamera.cameraPermissionStatus,
    request: () => VisionCamera.requestCameraPermission()
  },
  microphone: {
    getStatus: () => VisionCamera.microphonePermissionStatus,
    request: () => VisionCamera.requestMicrophonePermission()
  }
}

// Prompts only while the system still allows a prompt. On Android even a silent request pauses the activity.
async function request (name) {
  const permission = PERMISSIONS[name]
  if (!permission) throw new Error(`Unknown permission: name=${name}, expected camera or microphone`)

  const status = permission.getStatus()
  const isGranted = status === 'not-determined' ? await permission.request() : status === 'authorized'
  return isGranted ? 'granted' : 'denied'
}

export const permissions = { request, openSettings: () => Linking.openSettings() }
