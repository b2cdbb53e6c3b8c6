// The objectStore, on any S3-compatible bucket. This file also documents the interface.
// Keys hold only letters, digits, '_', '-' and '/'. A multipartUpload is { key, uploadId, createdAt }.

import { XMLBuilder } from 'fast-xml-parser'

import { createS3Client } from './s3-client.js'

const NOT_FOUND = 404

export function createS3ObjectStore (config) {
  const { getEndpointUrl, sendRequest, requestXml, presignUrl } = createS3Client(config)

  // getNextQuery(page) returns the query parameters that continue a truncated listing.
  async function * requestPages ({ key, query }, getNextQuery) {
    let page
    do {
      page = await requestXml({ method: 'GET', key, query: { ...query, ...(page && getNextQuery(page)) } })
      yield page
    } while (page.IsTruncated === 'true')
  }

  return {
    // The origin of every presigned URL.
    get origin () {
      return getEndpointUrl().origin
    },

    // The URL accepts one PUT of exactly byteSize bytes: the object, or with part ({ uploadId, partNumber }) that part.
    createUploadUrl: (key, { byteSize, part, lifetimeMs }) => presignUrl({
      method: 'PUT', key, query: part, headers: { 'Content-Length': String(byteSize) }, lifetimeMs
    }),

    createDownloadUrl: (key, { contentType, lifetimeMs }) => presignUrl({
      method: 'GET', key, query: { 'response-content-type': contentType }, lifetimeMs
    }),

    // Resolves null when there is no such object.
    async getByteSize (key) {
      const response = await sendRequest({ method: 'HEAD', key }, [NOT_FOUND])
      return response.ok ? Number(response.headers.get('Content-Length')) : null
    },

    // Resolves an async iterable of byte chunks.
    async readObject (key) {
      const response = await sendRequest({ method: 'GET', key })
      return response.body
    },

    async copyObject (sourceKey, key) {
      await requestXml({ method: 'PUT', key, headers: { 'x-amz-copy-source': `/${config.s3Bucket}/${sourceKey}` } })
    },

    // Succeeds when there is no such object.
    async removeObject (key) {
      await sendRequest({ method: 'DELETE', key }, [NOT_FOUND])
    },

    // Yields pages of [{ key, createdAt }].
    async * listObjects (prefix) {
      const getNextQuery = (page) => ({ 'continuation-token': page.NextContinuationToken })
      for await (const { Contents = [] } of requestPages({ query: { 'list-type': 2, prefix } }, getNextQuery)) {
        yield Contents.map((object) => ({ key: object.Key, createdAt: Date.parse(object.LastModified) }))
      }
    },

    async createMultipartUpload (key) {
      const { UploadId } = await requestXml({ method: 'POST', key, query: { uploads: '' } })
      return { key, uploadId: UploadId }
    },

    // Lists the unfinished uploads of key, or without key all of them. MinIO does not list by a shorter prefix.
    async listMultipartUploads (key) {
      const getNextQuery = (page) => ({ 'key-marker': page.NextKeyMarker, 'upload-id-marker': page.NextUploadIdMarker })
      const uploads = []
      for await (const { Upload = [] } of requestPages({ query: { uploads: '', prefix: key } }, getNextQuery)) {
        uploads.push(...Upload.filter((upload) => key === undefined || upload.Key === key))
      }
      return uploads.map((upload) => (
        { key: upload.Key, uploadId: upload.UploadId, createdAt: Date.parse(upload.Initiated) }
      ))
    },

    // Resolves [{ partNumber, byteSize, etag }] in order of partNumber.
    async listParts ({ key, uploadId }) {
      const getNextQuery = (page) => ({ 'part-number-marker': page.NextPartNumberMarker })
      const parts = []
      for await (const { Part = [] } of requestPages({ key, query: { uploadId } }, getNextQuery)) parts.push(...Part)
      return parts.map((part) => (
        { partNumber: Number(part.PartNumber), byteSize: Number(part.Size), etag: part.ETag }
      ))
    },

    async completeMultipartUpload ({ key, uploadId }, parts) {
      const body = new XMLBuilder().build({
        CompleteMultipartUpload: { Part: parts.map((part) => ({ PartNumber: part.partNumber, ETag: part.etag })) }
      })
      await requestXml({ method: 'POST', key, query: { uploadId }, body })
    },

    // Succeeds when there is no such upload.
    async abortMultipartUpload ({ key, uploadId }) {
      await sendRequest({ method: 'DELETE', key, query: { uploadId } }, [NOT_FOUND])
    }
  }
}
