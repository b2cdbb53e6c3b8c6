import { SECOND_MS } from '#shared/limits.js'

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS

// The Firestore SDK waits forever for a server that accepts the connection and stays silent.
export async function withTimeout (promise, timeoutMs = REQUEST_TIMEOUT_MS) {
  let timer
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      reject(Object.assign(new Error(`Request timed out: timeoutMs=${timeoutMs}`), { code: 'deadline-exceeded' }))
    }, timeoutMs)
  })
  try {
    return await Promise.race([promise, timeout])
  } finally {
    clearTimeout(timer)
  }
}
