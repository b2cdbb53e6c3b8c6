// What must hold once the faults have stopped and every device has synced. Each check yields its violations.
// `server` is { records, objects }; `snapshots` come from snapshot.js.

import { isDeepStrictEqual } from 'node:util'

import { summarizeVisits } from '#core/records/horse-summary.js'
import { compareVersions } from '#core/sync/merge.js'
import { hasEditingPeriods, isPending } from '#core/sync/queue-entry.js'
import { getMediaKey, getMediaPath, listMediaVariants } from '#shared/media-files.js'

import { hashBytes } from '../support/memory-files.js'

const findById = (records, id) => records.find((record) => record.id === id)

// Whether the device shows unsent work on the record, or on the record that an audit entry describes.
function isQueued ({ queue }, record) {
  return queue.some((entry) => entry.recordId === (record.recordId ?? record.id) && isPending(entry))
}

function canRead (userId, record) {
  return record.ownerId === userId || record.horseOwnerId === userId || Boolean(record.teamId)
}

function * checkAgreement ({ server, snapshots }) {
  for (const snapshot of snapshots) {
    const { name, userId } = snapshot.device
    for (const [collection, localRecords] of Object.entries(snapshot.records)) {
      const remoteRecords = server.records[collection].filter((record) => canRead(userId, record))
      for (const id of new Set([...localRecords, ...remoteRecords].map((record) => record.id))) {
        const local = findById(localRecords, id)
        const remote = findById(remoteRecords, id)
        if (isDeepStrictEqual(local, remote) || isQueued(snapshot, local ?? remote)) continue
        // An unshared horse stays while it has unsent visits.
        if (remote === undefined && snapshot.queue.some((entry) => entry.horseId === id && isPending(entry))) continue
        yield `${name} disagrees with the server: ${collection}/${id}, ${JSON.stringify({ local, remote })}`
      }
    }
  }
}

// The server must hold what was saved, unless the device that saved it still shows it as unsent.
function getHoldingRecords ({ server, snapshots }, { device, record }) {
  const snapshot = snapshots.find((other) => other.device === device)
  return isQueued(snapshot, record) ? snapshot.records : server.records
}

function * checkCreations (outcome) {
  for (const creation of outcome.ledger.creations) {
    const { collection, record } = creation
    const isKept = findById(getHoldingRecords(outcome, creation)[collection], record.id) !== undefined
    if (!isKept) yield `Saved record is lost: ${collection}/${record.id}`
  }
}

function * checkEdits (outcome) {
  for (const period of outcome.ledger.periods) {
    const { collection, record: { id }, field, version, acceptedValues } = period
    const records = getHoldingRecords(outcome, period)
    const current = findById(records[collection], id)
    const keptValues = records.auditEntries
      .filter((entry) => entry.recordType === collection && entry.recordId === id && entry.field === field)
      .flatMap(({ oldValue, newValue }) => [oldValue, newValue])
      .concat([current?.[field]])
    const subject = `${collection}/${id}, field=${field}, value=${acceptedValues[0]}`
    if (!acceptedValues.some((value) => keptValues.includes(value))) yield `Saved value is lost: ${subject}`

    const order = compareVersions(current?.fieldVersions[field], version)
    const isOverwritten = order < 0 || (order === 0 && current[field] !== acceptedValues[0])
    if (isOverwritten) yield `An earlier edit won over a later one: ${subject}`
  }
}

function * checkFiles ({ server, snapshots, ledger }) {
  for (const { device, record: media } of ledger.creations.filter(({ collection }) => collection === 'media')) {
    const { files } = device.services
    const remote = findById(server.records.media, media.id)
    const isUploaded = remote?.uploadState === 'done'
    const bytes = isUploaded
      ? server.objects.get(getMediaKey(media, 'original'))
      : files.contents.get(files.getUri(getMediaPath(device.userId, media, 'original')))
    if (bytes === undefined || hashBytes(bytes) !== media.sha256) yield `File is lost or changed: mediaId=${media.id}`

    const { queue } = snapshots.find((snapshot) => snapshot.device === device)
    const isUploadQueued = queue.some((entry) => entry.recordId === media.id && entry.variants.includes('original'))
    if (!isUploaded && !isUploadQueued) yield `File will never be uploaded: mediaId=${media.id}`

    const needsThumbnail = isUploaded && listMediaVariants(media).includes('thumbnail')
    if (needsThumbnail && remote.thumbnailKey === null) yield `Thumbnail is lost: mediaId=${media.id}`
  }
  const hashes = [...server.objects].filter(([key]) => key.endsWith('/original')).map(([, bytes]) => hashBytes(bytes))
  if (new Set(hashes).size !== hashes.length) yield 'A file is stored more than once'
}

// Only work on a horse that is no longer shared may remain: refused, or waiting behind a refused parent.
function * checkQueues ({ server, snapshots }) {
  for (const { device, queue } of snapshots) {
    const isRefused = (entry) => entry !== undefined &&
      (entry.refusal !== null || isRefused(queue.find(({ recordId }) => recordId === entry.parent?.id)))
    for (const entry of queue.filter((other) => isPending(other) || hasEditingPeriods(other))) {
      const horse = findById(server.records.horses, entry.horseId)
      const hasLostAccess = horse !== undefined && !canRead(device.userId, horse)
      if (!hasLostAccess || !isRefused(entry)) yield `${device.name} has unsent work: ${JSON.stringify(entry)}`
    }
  }
}

function * checkSummaries ({ snapshots }) {
  for (const { device, summaries, records } of snapshots) {
    for (const { years, ...summary } of Object.values(summaries)) {
      const visits = records.visits.filter(({ horseId }) => horseId === summary.id)
      const isCorrect = isDeepStrictEqual({ ...summarizeVisits(summary.id, visits), years }, { ...summary, years })
      if (!isCorrect) yield `${device.name} has a wrong summary: horseId=${summary.id}`
    }
  }
}

export function listViolations (outcome) {
  return [checkAgreement, checkCreations, checkEdits, checkFiles, checkQueues, checkSummaries]
    .flatMap((check) => [...check(outcome)])
}
