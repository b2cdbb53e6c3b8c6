// Addresses of the development stack. CLINCH_PORT_OFFSET shifts every port, so that tests can run beside `npm run dev`.

const portOffset = Number(process.env.CLINCH_PORT_OFFSET ?? 0)

export const PROJECT_ID = 'demo-clinch'
// Set CLINCH_HOST to the host's address on the local network to reach the stack from an iPhone.
export const HOST = process.env.CLINCH_HOST ?? '127.0.0.1'

export const PORTS = {
  auth: 9099 + portOffset,
  firestore: 8080 + portOffset,
  firestoreWebsocket: 9150 + portOffset,
  functions: 5001 + portOffset,
  hub: 4400 + portOffset,
  logging: 4500 + portOffset,
  eventarc: 9299 + portOffset,
  tasks: 9499 + portOffset,
  smtp: 2525 + portOffset,
  mailbox: 8025 + portOffset,
  mediaStore: 9400 + portOffset,
  metro: 8081 + portOffset,
  preview: 5173 + portOffset
}

export const SHARE_BASE_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1/getShare`
