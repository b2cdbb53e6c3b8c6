// Firestore documents as plain records: { id, ...fields }.

export function convertSnapshot (snapshot) {
  return snapshot.exists ? { id: snapshot.id, ...snapshot.data() } : null
}

// Resolves null when the document does not exist. transaction is optional.
export async function readDocument ({ firestore }, collection, id, transaction) {
  const reference = firestore.collection(collection).doc(id)
  return convertSnapshot(await (transaction ? transaction.get(reference) : reference.get()))
}

// False for a missing record and for the tombstone that a purge leaves. A soft-deleted record is still stored.
export function isStoredRecord (record) {
  return record !== null && record.purgedAt === undefined
}
