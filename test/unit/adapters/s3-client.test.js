import { once } from 'node:events'
import { createServer } from 'node:http'

import { createS3Client } from '../../../functions/adapters/s3-client.js'

let server, requestedPaths

// The server closes its first dropCount connections without a response.
async function startClient ({ dropCount = 0 } = {}) {
  requestedPaths = []
  server = createServer((request, response) => {
    requestedPaths.push(request.url)
    if (requestedPaths.length <= dropCount) request.socket.destroy()
    else response.end()
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return createS3Client({
    s3Endpoint: `http://127.0.0.1:${server.address().port}`,
    s3Bucket: 'bucket',
    s3Region: 'us-east-1',
    s3AccessKeyId: 'id',
    s3SecretAccessKey: 'secret'
  })
}

afterEach(() => server.close().closeAllConnections())

test('repeats a request whose connection was dropped', async () => {
  const client = await startClient({ dropCount: 1 })

  await client.sendRequest({ method: 'DELETE', key: 'owner/media/original' })

  expect(requestedPaths).toEqual(['/bucket/owner/media/original', '/bucket/owner/media/original'])
})

test('names the request and the cause when every connection is dropped', async () => {
  const client = await startClient({ dropCount: Infinity })

  await expect(client.sendRequest({ method: 'GET', key: 'owner/media/original' }))
    .rejects.toThrow('S3 request failed: method=GET, key=owner/media/original, cause=UND_ERR_SOCKET')
})

test.each(['owner/..\\other\\media/original', 'owner/%2e%2e/original', 'owner/media?/original'])(
  'refuses the key %s, whose URL would address another object', async (key) => {
    const client = await startClient()

    await expect(client.sendRequest({ method: 'DELETE', key })).rejects.toThrow(`Invalid object key: key=${key}`)
    expect(requestedPaths).toEqual([])
  }
)
