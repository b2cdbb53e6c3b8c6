// Firestore as plain records: the id is `record.id` and times are epoch milliseconds. The lite SDK has no cache, so a
// read without a connection fails instead of returning an empty result.

import {
  collection as getCollection, doc, documentId, getDoc, getDocs, limit, or, orderBy, query, runTransaction,
  serverTimestamp, startAfter, startAt, Timestamp, updateDoc, where
} from 'firebase/firestore/lite'

const MICROS_PER_SECOND = 1e6

// The queue does the retrying.
const TRANSACTION_OPTIONS = { maxAttempts: 1 }

function toRecord (snapshot) {
  if (!snapshot.exists()) return null
  const record = snapshot.data()
  record.id = snapshot.id
  if (record.syncedAt) record.syncedAt = Math.floor(record.syncedAt.toMillis())
  if (record.receivedAt) record.receivedAt = Math.floor(record.receivedAt.toMillis())
  return record
}

// Firestore keeps microseconds, and a cursor needs all of them.
function getPosition (snapshot) {
  const { seconds, nanoseconds } = snapshot.get('syncedAt')
  return { syncedAtMicros: seconds * MICROS_PER_SECOND + Math.floor(nanoseconds / 1000), id: snapshot.id }
}

function buildStartConstraint ({ syncedAtMicros, id }) {
  const seconds = Math.floor(syncedAtMicros / MICROS_PER_SECOND)
  const syncedAt = new Timestamp(seconds, (syncedAtMicros - seconds * MICROS_PER_SECOND) * 1000)
  return id === null ? startAt(syncedAt) : startAfter(syncedAt, id)
}

export function createRemoteDatabase ({ firestore }) {
  const getReference = (collection, id) => doc(firestore, collection, id)

  function wrapTransaction (transaction) {
    return {
      get: async (collection, id) => toRecord(await transaction.get(getReference(collection, id))),
      create (collection, { id, ...fields }) {
        const serverTimes = { receivedAt: serverTimestamp(), syncedAt: serverTimestamp() }
        transaction.set(getReference(collection, id), { ...fields, ...serverTimes })
      },
      update (collection, id, fields) {
        transaction.update(getReference(collection, id), { ...fields, syncedAt: serverTimestamp() })
      }
    }
  }

  return {
    // Resolves to null if the document does not exist.
    getRecord: async (collection, id) => toRecord(await getDoc(getReference(collection, id))),

    updateUser: (userId, fields) => updateDoc(getReference('users', userId), fields),

    runTransaction: (operation) => (
      runTransaction(firestore, (transaction) => operation(wrapTransaction(transaction)), TRANSACTION_OPTIONS)
    ),

    // One page of the documents in which any of scope.fields equals scope.value, ordered by (syncedAt, id).
    async listChanges ({ collection, scope, after, pageSize }) {
      const { docs } = await getDocs(query(
        getCollection(firestore, collection),
        or(...scope.fields.map((field) => where(field, '==', scope.value))),
        orderBy('syncedAt'),
        orderBy(documentId()),
        ...(after === null ? [] : [buildStartConstraint(after)]),
        limit(pageSize)
      ))
      return { documents: docs.map(toRecord), position: docs.length === 0 ? null : getPosition(docs.at(-1)) }
    }
  }
}
