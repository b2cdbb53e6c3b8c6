import { createContext, useCallback, useState } from 'react'

import { ConfirmSheet } from '#views/components/confirm-sheet.js'

export const ConfirmContext = createContext(null)

export function ConfirmProvider ({ children }) {
  const [request, setRequest] = useState(null)
  const confirm = useCallback((options) => new Promise((resolve) => setRequest({ options, resolve })), [])

  function answerRequest (isConfirmed) {
    setRequest(null)
    request.resolve(isConfirmed)
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmSheet {...request.options} onAnswer={answerRequest} />}
    </ConfirmContext>
  )
}
