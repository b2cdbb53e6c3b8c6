// Serves the presigned URLs of directory-object-store.js, with the CORS and Range support that a browser needs.

import { once } from 'node:events'
import { existsSync } from 'node:fs'
import path from 'node:path'

import cors from 'cors'
import express from 'express'

import { HOST } from '../ports.js'
import { getMultipartPath, getObjectPath, writeFileAtomically } from './bucket-directory.js'
import { readGrant } from './signed-urls.js'

function requireGrant (method) {
  return (request, response, next) => {
    const key = request.params.key.join('/')
    const grant = readGrant(key, request.query)
    if (grant?.method !== method) return response.sendStatus(403)
    response.locals = { key, ...grant }
    next()
  }
}

function sendObject (directory, response) {
  const { key, contentType } = response.locals
  const objectPath = getObjectPath(directory, key)
  if (!existsSync(objectPath)) return response.sendStatus(404)
  response.type(contentType)
  response.sendFile(path.resolve(objectPath), { dotfiles: 'allow' })
}

async function receiveObject (directory, request, response) {
  const { key, byteSize, part } = response.locals
  if (Number(request.get('Content-Length')) !== byteSize) return response.sendStatus(403)
  if (part && !existsSync(getMultipartPath(directory, part.uploadId))) return response.sendStatus(404)

  const filePath = part ? getMultipartPath(directory, part.uploadId, part.partNumber) : getObjectPath(directory, key)
  try {
    await writeFileAtomically(directory, filePath, request)
    response.sendStatus(200)
  } catch (error) {
    if (!request.readableAborted) throw error
  }
}

// With port 0 the system assigns a port.
export async function startMediaStoreServer ({ directory, port = 0 }) {
  const server = express()
    .use(cors())
    .get('/*key', requireGrant('GET'), (request, response) => sendObject(directory, response))
    .put('/*key', requireGrant('PUT'), (request, response) => receiveObject(directory, request, response))
    .listen(port, HOST)
  await once(server, 'listening')

  return {
    origin: `http://${HOST}:${server.address().port}`,
    async close () {
      server.close().closeAllConnections()
      await once(server, 'close')
    }
  }
}
