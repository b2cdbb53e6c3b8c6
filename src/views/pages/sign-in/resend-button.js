import { useState } from 'react'

import { formatDuration } from '#shared/format-duration.js'
import { SECOND_MS } from '#shared/limits.js'
import { Button } from '#views/components/button.js'
import { Text } from '#views/components/text.js'
import { useNow } from '#views/hooks/use-now.js'
import { useServices } from '#views/hooks/use-services.js'

const RESEND_DELAY_MS = 30 * SECOND_MS

// Counts down from mounting, and again each time that onResend() resolves to true.
export function ResendButton ({ onResend }) {
  const { clock } = useServices()
  const now = useNow(SECOND_MS)
  const [sentAt, setSentAt] = useState(now)
  const remainingMs = RESEND_DELAY_MS - Math.max(now - sentAt, 0)

  async function resend () {
    if (await onResend()) setSentAt(clock.now())
  }

  if (remainingMs < SECOND_MS) return <Button variant='link' label='Send again' onPress={resend} />
  return <Text variant='mono' color='textSecondary'>Send again in {formatDuration(remainingMs)}</Text>
}
