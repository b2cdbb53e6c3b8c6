// The app icon as an SVG document, for the app, the share page and the PDF.

import { DARK_COLORS } from './palette.js'

const SHOE_PATH = 'M22 13c-5 6-8 13-8 20 0 11 8 18 18 18s18-7 18-18c0-7-3-14-8-20'
const NAIL_HOLES_PATH =
  'M14.5 23H17v4h-2.5zM13 32h2.5v4H13zM16 41h2.5v4H16zM47 23h2.5v4H47zM48.5 32H51v4h-2.5zM45.5 41H48v4h-2.5z'

export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64">
<rect width="64" height="64" fill="${DARK_COLORS.background}"/>
<path d="${SHOE_PATH}" fill="none" stroke="${DARK_COLORS.accent}" stroke-width="9"/>
<path d="${NAIL_HOLES_PATH}" fill="${DARK_COLORS.background}"/>
</svg>`
