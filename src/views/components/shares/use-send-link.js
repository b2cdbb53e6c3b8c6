import { formatLocalTime } from '#shared/local-time.js'
import { useServices } from '#views/hooks/use-services.js'
import { useToast } from '#views/hooks/use-toast.js'

// Returns sendLink(share), which opens the system share sheet.
export function useSendLink () {
  const { clock, shareSheet } = useServices()
  const showToast = useToast()

  return async function sendLink ({ url, horseName, expiresAt }) {
    const expiryDate = formatLocalTime(expiresAt, clock.getUtcOffsetMinutes(), 'd MMMM')
    try {
      await shareSheet.shareLink({ url, message: `Farrier records for ${horseName}, open until ${expiryDate}:` })
    } catch (error) {
      console.warn('Sharing the link failed:', error)
      showToast({ tone: 'error', message: 'The link couldn’t be handed over. It still works: try sending it again.' })
    }
  }
}
