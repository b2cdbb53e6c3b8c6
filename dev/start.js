// `npm run dev`: starts the emulators, mail sink, fake media store, Metro and the browser preview until Ctrl-C.

import { DEV_DATA_DIRECTORY } from './paths.js'
import { HOST, PORTS } from './ports.js'
import { seedTestLogins } from './sample-data/seed-test-logins.js'
import { startMetro } from './stack/metro.js'
import { startLivePreview } from './stack/preview.js'
import { runWithStack } from './stack/stack.js'
import { TEST_LOGINS } from './test-logins.js'

const ADDRESSES = {
  Preview: `http://${HOST}:${PORTS.preview}`,
  'Second phone': `http://localhost:${PORTS.preview}`,
  Metro: `http://${HOST}:${PORTS.metro}`,
  Auth: `http://${HOST}:${PORTS.auth}`,
  Firestore: `http://${HOST}:${PORTS.firestore}`,
  Functions: `http://${HOST}:${PORTS.functions}`,
  'Media store': `http://${HOST}:${PORTS.mediaStore}`,
  SMTP: `smtp://${HOST}:${PORTS.smtp}`,
  Mailbox: `http://${HOST}:${PORTS.mailbox}/messages`
}

function printSummary () {
  console.log('\nClinch is running. Ctrl-C stops it; data and logs are kept in .dev-data/.\n')
  for (const [name, address] of Object.entries(ADDRESSES)) console.log(`  ${name.padEnd(18)}${address}`)
  console.log('\nTest logins (sign-in codes appear here):\n')
  for (const { email, description } of Object.values(TEST_LOGINS)) console.log(`  ${email.padEnd(18)}${description}`)
  console.log()
}

console.log('Starting Clinch. The emulators take about half a minute.')
await runWithStack({
  dataDirectory: DEV_DATA_DIRECTORY,
  isPersistent: true,
  onMailMessage: ({ to, subject }) => console.log(`Email to ${to}: ${subject}`),
  frontEndStarters: [startMetro, startLivePreview]
}, async ({ interrupted }) => {
  await seedTestLogins()
  printSummary()
  await interrupted
  console.log('\nSaving data and stopping.')
})
