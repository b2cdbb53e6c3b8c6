// Limits that the app, the functions and firestore.rules enforce alike.

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export const MAX_CLIENT_NAME_LENGTH = 80
export const MAX_HORSE_NAME_LENGTH = 60
export const MAX_DISPLAY_NAME_LENGTH = 80
export const MAX_PHONE_LENGTH = 40
export const MAX_EMAIL_LENGTH = 254
export const MAX_LOCATION_LENGTH = 200
export const MAX_LABEL_LENGTH = 60
export const MAX_NOTES_LENGTH = 10000
export const MAX_HANDLING_NOTES_LENGTH = 500
export const MAX_TRANSCRIPT_LENGTH = 20000
export const MAX_TAG_LENGTH = 30
export const MAX_TAG_COUNT = 100

export const AGE_RANGE = { min: 0, max: 50 }
export const CYCLE_WEEKS_RANGE = { min: 1, max: 16 }
export const DEFAULT_CYCLE_WEEKS = 6
export const DORSAL_ANGLE_DEGREES_RANGE = { min: 30, max: 90 }
export const TOE_LENGTH_MM_RANGE = { min: 25, max: 200 }

export const MAX_OPEN_DURATION_MS = 12 * HOUR_MS
export const MAX_VIDEO_DURATION_MS = 3 * MINUTE_MS
export const MAX_AUDIO_DURATION_MS = 10 * MINUTE_MS
export const MAX_PHOTO_SIZE_PX = 4096
export const THUMBNAIL_SIZE_PX = 480
export const MAX_MEDIA_BYTE_SIZE = 2 * 1024 ** 3

export const DELETION_RETENTION_MS = 30 * DAY_MS
