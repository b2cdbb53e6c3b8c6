// Signed, path-style requests to one S3-compatible bucket. config holds s3Endpoint, s3Bucket, s3Region, s3AccessKeyId
// and s3SecretAccessKey.

import { AwsClient } from 'aws4fetch'
import { XMLParser } from 'fast-xml-parser'

import { SECOND_MS } from '../shared/limits.js'
import { parseHttpsUrl } from './service-url.js'

const MAX_RETRY_COUNT = 3
const REPEATED_ELEMENTS = ['Contents', 'Upload', 'Part']

const xmlParser = new XMLParser({
  ignoreDeclaration: true,
  parseTagValue: false,
  htmlEntities: true,
  isArray: (name) => REPEATED_ELEMENTS.includes(name)
})

function buildRequestError ({ method, key }, statusCode, errorCode) {
  return new Error(`S3 request failed: method=${method}, key=${key}, statusCode=${statusCode}, errorCode=${errorCode}`)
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

  function buildUrl (key, query = {}) {
    const url = new URL(key ? `/${config.s3Bucket}/${key}` : `/${config.s3Bucket}`, getEndpointUrl())
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, value)
    }
    return url.href
  }

  // request is { method, key, query, headers, body }; without key it addresses the bucket.
  async function sendRequest (request, acceptedStatusCodes = []) {
    const { method, key, query, headers, body } = request
    const response = await createAwsClient().fetch(buildUrl(key, query), { method, headers, body })
    if (response.ok || acceptedStatusCodes.includes(response.status)) return response
    throw buildRequestError(request, response.status, xmlParser.parse(await response.text()).Error?.Code)
  }

  // Resolves the content of the root element. A copy or a completion can report an error with status 200.
  async function requestXml (request) {
    const response = await sendRequest(request)
    const body = xmlParser.parse(await response.text())
    if (body.Error) throw buildRequestError(request, response.status, body.Error.Code)
    return Object.values(body)[0]
  }

  async function presignUrl ({ method, key, query, headers, lifetimeMs }) {
    const url = buildUrl(key, { ...query, 'X-Amz-Expires': lifetimeMs / SECOND_MS })
    const request = await createAwsClient().sign(url, { method, headers, aws: { signQuery: true, allHeaders: true } })
    // URLSearchParams writes a space as '+', and the signature covers '%20'.
    return request.url.replaceAll('+', '%20')
  }

  return { getEndpointUrl, sendRequest, requestXml, presignUrl }
}
