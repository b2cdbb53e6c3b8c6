// What lies under each record that can be deleted, as [collection, field that holds the record's id]. Horses are not
// listed under clients, because each horse has a subtree of its own.

const DESCENDANTS = {
  clients: [['auditEntries', 'recordId']],
  horses: [
    ['auditEntries', 'recordId'], ['auditEntries', 'horseId'], ['transcripts', 'horseId'], ['media', 'horseId'],
    ['visits', 'horseId'], ['shares', 'horseId']
  ],
  visits: [['auditEntries', 'visitId'], ['transcripts', 'visitId'], ['media', 'visitId']],
  // A transcript has its media's id, so recordId matches the audit entries of both.
  media: [['auditEntries', 'recordId'], ['transcripts', 'mediaId']],
  conditions: [['auditEntries', 'recordId']]
}

// Parents come first.
export const DELETABLE_COLLECTIONS = Object.keys(DESCENDANTS)

export function listDescendantQueries ({ firestore }, recordRef) {
  return DESCENDANTS[recordRef.parent.id].map(([collection, field]) => (
    { collection, query: firestore.collection(collection).where(field, '==', recordRef.id) }
  ))
}
