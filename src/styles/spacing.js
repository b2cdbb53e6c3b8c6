export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const PAGE_PADDING = SPACING.lg
export const MIN_TOUCH_SIZE = 48
export const MAIN_ACTION_HEIGHT = 56
export const HEADER_HEIGHT = 56
export const FIELD_HEIGHT = 52
