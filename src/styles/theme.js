// The light and dark themes. Components read colours by role from here, never as literals.

import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'

import { DARK_COLORS, LIGHT_COLORS } from '#shared/palette.js'

const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS }
const DARK_THEME = { isDark: true, colors: DARK_COLORS }

export const SCRIM_COLOR = DARK_COLORS.background
export const TOAST_SHADOW = `0 4px 16px ${SCRIM_COLOR}40`

const ThemeContext = createContext(LIGHT_THEME)

export function ThemeProvider ({ isDark, children }) {
  return <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
}

export function useTheme () {
  return useContext(ThemeContext)
}

// Returns a hook that gives the style sheet of the current theme. buildStyles(colors) runs once per theme.
export function createThemedStyles (buildStyles) {
  const stylesByTheme = new Map()

  return function useStyles () {
    const theme = useTheme()
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme.colors)))
    return stylesByTheme.get(theme)
  }
}
