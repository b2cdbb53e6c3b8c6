import { useContext } from 'react'

import { PageContext } from '#views/contexts/page-context.js'

// Returns confirmLeave(), which resolves to whether the page's leave guard agrees. navigate() never asks the guard,
// and it closes the page when its path is lower in the stack.
export function useConfirmLeave () {
  return useContext(PageContext).confirmLeave
}
