// Runs the release entry in its own Node process, with its parameters in the environment.

import { fork } from 'node:child_process'
import { once } from 'node:events'

import { getTestProjectId } from '../support/project-id.js'

const encodeJson = (value) => Buffer.from(JSON.stringify(value)).toString('base64url')

// With the Auth emulator configured, the Admin SDK accepts an unsigned ID token.
function buildIdToken (projectId, userId) {
  const issuedAt = Math.ceil(Date.now() / 1000)
  const claims = { sub: userId, iat: issuedAt, auth_time: issuedAt, exp: issuedAt + 3600 }
  const audience = { aud: projectId, iss: `https://securetoken.google.com/${projectId}` }
  return `${encodeJson({ alg: 'none', typ: 'JWT' })}.${encodeJson({ ...claims, ...audience })}.`
}

export async function startReleaseProcess (parameters) {
  const projectId = getTestProjectId(expect.getState().testPath)
  const child = fork('test/functions/release/serve-release-entry.js', {
    env: { ...process.env, GCLOUD_PROJECT: projectId, ...parameters },
    execArgv: [],
    silent: true
  })
  let output = ''
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => { output += chunk })

  const closed = once(child, 'close')
  const [message] = await Promise.race([once(child, 'message'), closed])
  if (!message?.origin) throw new Error(`The release entry did not start: ${output}`)

  return {
    origin: message.origin,

    async call (name, data, user) {
      const response = await fetch(`${message.origin}/${name}`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(user && { Authorization: `Bearer ${buildIdToken(projectId, user.id)}` })
        },
        body: JSON.stringify({ data })
      })
      const { result, error } = await response.json()
      if (error) throw new Error(`${name} failed: status=${error.status}, message=${error.message}`)
      return result
    },

    // Resolves everything that the process logged.
    async close () {
      child.kill()
      await closed
      return output
    }
  }
}
