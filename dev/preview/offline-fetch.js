// Makes requests to the back end fail while "No signal" is on. The preview's own files still load, as an installed
// app's do.

import { PORTS } from '../ports.js'

const BACK_END_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.mediaStore].map(String)

export function installOfflineFetch (controls) {
  const sendRequest = window.fetch

  window.fetch = async (resource, options) => {
    const { port } = new URL(resource.url ?? resource, window.location.href)
    if (controls.get().isOffline && BACK_END_PORTS.includes(port)) throw new TypeError('Failed to fetch')
    return sendRequest(resource, options)
  }
}
