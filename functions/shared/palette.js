// Colours by role, for the app, the share page, the PDF and the emails.

export const LIGHT_COLORS = {
  background: '#f8f6f1',
  surface: '#fffdf9',
  surfaceMuted: '#efe7da',
  text: '#211e1a',
  textSecondary: '#57514a',
  textMuted: '#6e675e',
  divider: '#d9d1c3',
  border: '#8f877b',
  accent: '#bf330e',
  onAccent: '#ffffff',
  accentMuted: '#fbe9e1',
  warning: '#7d5400',
  warningMuted: '#faeecd',
  success: '#22693c',
  error: '#a3201a'
}

export const DARK_COLORS = {
  background: '#14100d',
  surface: '#211b16',
  surfaceMuted: '#2a231d',
  text: '#f6efe6',
  textSecondary: '#b9ada0',
  textMuted: '#9c9084',
  divider: '#3a312a',
  border: '#73675c',
  accent: '#ff6a3d',
  onAccent: '#14100d',
  accentMuted: '#3a1d12',
  warning: '#f0c05a',
  warningMuted: '#33280f',
  success: '#6fcf8f',
  error: '#ff8a80'
}
