// What lies under each record that can be deleted. Horses are not listed under clients, because each horse has a
// subtree of its own.

// field holds the ancestor's id.
const matchField = (collection, field) => ({ collection, filter: (query, id) => query.where(field, '==', id) })

// Phones choose ids, and an id is unique only within its collection, so recordId alone could match a stranger's entry.
const matchAuditEntries = (recordType) => ({
  collection: 'auditEntries',
  filter: (query, id) => query.where('recordId', '==', id).where('recordType', '==', recordType)
})

const DESCENDANTS = {
  clients: [matchAuditEntries('clients')],
  horses: [
    matchAuditEntries('horses'),
    ...['auditEntries', 'transcripts', 'media', 'visits', 'shares'].map((name) => matchField(name, 'horseId'))
  ],
  visits: ['auditEntries', 'transcripts', 'media'].map((name) => matchField(name, 'visitId')),
  // A transcript has its media's id.
  media: [matchAuditEntries('media'), matchAuditEntries('transcripts'), matchField('transcripts', 'mediaId')],
  conditions: [matchAuditEntries('conditions')]
}

// Parents come first.
export const DELETABLE_COLLECTIONS = Object.keys(DESCENDANTS)

export function listDescendantQueries ({ firestore }, recordRef) {
  return DESCENDANTS[recordRef.parent.id].map(({ collection, filter }) => (
    { collection, query: filter(firestore.collection(collection), recordRef.id) }
  ))
}
