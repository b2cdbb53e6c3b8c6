import { fileURLToPath } from 'node:url'

export const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
export const DEV_DATA_DIRECTORY = fileURLToPath(new URL('../.dev-data', import.meta.url))
export const SAMPLE_MEDIA_DIRECTORY = fileURLToPath(new URL('sample-media', import.meta.url))
export const SCREENSHOT_DIRECTORY = fileURLToPath(new URL('../build/screenshots', import.meta.url))
