import { createContext } from 'react'

// { isTopPage, goBack, confirmLeave, leaveGuardRef } of the enclosing page. The default serves screens outside the
// navigator.
export const PageContext = createContext({ isTopPage: true })
