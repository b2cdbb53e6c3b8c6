import { useServices } from './use-services.js'
import { useToast } from './use-toast.js'

// Returns openLink(url), which hands url to another app and says so when none can open it.
export function useOpenLink () {
  const { links } = useServices()
  const showToast = useToast()

  return async function openLink (url) {
    try {
      await links.open(url)
    } catch {
      showToast({ tone: 'error', message: 'This phone has no app that can open that.' })
    }
  }
}
