import { findChromium } from './prerequisites.js'

// Playwright launch options for the system's Chromium, with a fake microphone and no background traffic.
export function getChromiumLaunchOptions () {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--autoplay-policy=no-user-gesture-required'
    ]
  }
}
