// Signed, path-style requests to one S3-compatible bucket. config holds s3Endpoint, s3Bucket, s3Region, s3AccessKeyId
// and s3SecretAccessKey.

import { AwsClient } from 'aws4fetch'
import { XMLParser } from 'fast-xml-parser'

import { SECOND_MS } from '../shared/limits.js'
import { parseHttpsUrl } from './service-url.js'

const MAX_RETRY_COUNT = 3
const KEY_PATTERN = /^[\w/-]+$/
const REPEATED_ELEMENTS = ['Contents', 'Upload', 'Part']

const xmlParser = new XMLParser({
  ignoreDeclaration: true,
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => REPEATED_ELEMENTS.includes(name)
})

function buildRequestError ({ method, key }, details) {
  return new Error(`S3 request failed: method=${method}, key=${key}, ${details}`)
}

function buildResponseError (request, statusCode, errorCode) {
  return buildRequestError(request, `statusCode=${statusCode}, errorCode=${errorCode}`)
}

export function createS3Client (config) {
  const signingKeyCache = new Map()

  function createAwsClient () {
    return new AwsClient({
      service: 's3',
      region: config.s3Region,
      accessKeyId: config.s3AccessKeyId,
      secretAccessKey: config.s3SecretAccessKey,
      retries: MAX_RETRY_COUNT,
      cache: signingKeyCache
    })
  }

  function getEndpointUrl () {
    return parseHttpsUrl('S3_ENDPOINT', config.s3Endpoint)
  }

  // URL parsing gives '..', '\', '%' and '?' a meaning, so a key that held one could address another object.
  function buildUrl (key, query = {}) {
    if (key !== undefined && !KEY_PATTERN.test(key)) {
      throw new Error(`Invalid object key: key=${key}, expected only letters, digits, '_', '-' and '/'`)
    }
    const url = new URL(key ? `/${config.s3Bucket}/${key}` : `/${config.s3Bucket}`, getEndpointUrl())
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, value)
    }
    return url.href
  }

  // aws4fetch retries 429 and 5xx, but not a dropped connection, which is common after an instance has been idle.
  async function fetchResponse (request) {
    const { method, key, query, headers, body } = request
    const url = buildUrl(key, query)
    const awsClient = createAwsClient()
    for (let retryCount = 0; ; retryCount++) {
      try {
        return await awsClient.fetch(url, { method, headers, body })
      } catch (error) {
        if (retryCount === MAX_RETRY_COUNT) throw buildRequestError(request, `cause=${error.cause?.code ?? error.name}`)
      }
    }
  }

  // request is { method, key, query, headers, body }; without key it addresses the bucket.
  async function sendRequest (request, acceptedStatusCodes = []) {
    const response = await fetchResponse(request)
    if (response.ok || acceptedStatusCodes.includes(response.status)) return response
    throw buildResponseError(request, response.status, xmlParser.parse(await response.text()).Error?.Code)
  }

  // Resolves the content of the root element. A copy or a completion can report an error with status 200.
  async function requestXml (request) {
    const response = await sendRequest(request)
    const body = xmlParser.parse(await response.text())
    if (body.Error) throw buildResponseError(request, response.status, body.Error.Code)
    return Object.values(body)[0]
  }

  async function presignUrl ({ method, key, query, headers, lifetimeMs }) {
    const url = buildUrl(key, { ...query, 'X-Amz-Expires': lifetimeMs / SECOND_MS })
    const request = await createAwsClient().sign(url, { method, headers, aws: { signQuery: true, allHeaders: true } })
    return request.url
  }

  return { getEndpointUrl, sendRequest, requestXml, presignUrl }
}
