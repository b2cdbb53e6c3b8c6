import { createContext, useCallback, useState } from 'react'

import { ThemeProvider, useTheme } from '#styles/theme.js'
import { ConfirmSheet } from '#views/components/confirm-sheet.js'

export const ConfirmContext = createContext(null)

// A page that is always dark passes isDark with its question.
export function ConfirmProvider ({ children }) {
  const { isDark } = useTheme()
  const [request, setRequest] = useState(null)
  const confirm = useCallback((options) => new Promise((resolve) => setRequest({ options, resolve })), [])

  function answerRequest (isConfirmed) {
    setRequest(null)
    request.resolve(isConfirmed)
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <ThemeProvider isDark={request.options.isDark ?? isDark}>
          <ConfirmSheet {...request.options} onAnswer={answerRequest} />
        </ThemeProvider>
      )}
    </ConfirmContext>
  )
}
