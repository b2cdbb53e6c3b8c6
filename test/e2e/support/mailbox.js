import { expect } from '@playwright/test'

import { HOST, PORTS } from '../../../dev/ports.js'

async function listMessages (to) {
  const response = await fetch(`http://${HOST}:${PORTS.mailbox}/messages?${new URLSearchParams({ to })}`)
  return response.json()
}

// Waits until the address has received messageCount emails, and returns the last: { subject, text, html }.
export async function waitForEmail (to, messageCount = 1) {
  await expect.poll(async () => (await listMessages(to)).length).toBeGreaterThanOrEqual(messageCount)
  return (await listMessages(to)).at(-1)
}

export async function waitForCode (to, messageCount) {
  return (await waitForEmail(to, messageCount)).subject.match(/\d{6}/)[0]
}
