import { once } from 'node:events'
import { createServer } from 'node:http'

import { deleteApp, initializeApp } from 'firebase/app'
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions'

import { createCallFunction } from '#services/firebase/call-function.js'

const UNAVAILABLE_ERROR = { code: 'unavailable', message: expect.stringContaining('Check your signal') }

let server, firebaseApp, callFunction

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1')
  await once(server, 'listening')
  firebaseApp = initializeApp({ projectId: 'demo-call-function' })
  const functions = getFunctions(firebaseApp)
  connectFunctionsEmulator(functions, '127.0.0.1', server.address().port)
  callFunction = createCallFunction({ functions })
})

afterEach(async () => {
  server.close().closeAllConnections()
  await deleteApp(firebaseApp)
})

function respondWith (statusCode, body) {
  server.on('request', (request, response) => response.writeHead(statusCode).end(body))
}

test('resolves to the function’s result', async () => {
  respondWith(200, JSON.stringify({ result: { token: 'abc' } }))

  expect(await callFunction('verifyCode', {})).toEqual({ token: 'abc' })
})

test('rejects with the function’s own message and details', async () => {
  const error = { status: 'INVALID_ARGUMENT', message: 'That code isn’t right.', details: { field: 'code' } }
  respondWith(400, JSON.stringify({ error }))

  await expect(callFunction('verifyCode', {})).rejects
    .toMatchObject({ code: 'invalid-argument', message: error.message, details: error.details })
})

test.each([404, 429, 500, 503])('reports an error page with status %i as unavailable', async (statusCode) => {
  respondWith(statusCode, '<html>Error</html>')

  await expect(callFunction('verifyCode', {})).rejects.toMatchObject(UNAVAILABLE_ERROR)
})

test('reports a dropped connection as unavailable', async () => {
  server.on('request', (request) => request.destroy())

  await expect(callFunction('verifyCode', {})).rejects.toMatchObject(UNAVAILABLE_ERROR)
})

test('reports a silent server as unavailable after timeoutMs', async () => {
  await expect(callFunction('verifyCode', {}, { timeoutMs: 50 })).rejects.toMatchObject(UNAVAILABLE_ERROR)
})
