// The access checks of firestore.rules that sync depends on, for the in-memory server. test/sync runs the real rules.

export function canRead (server, userId, collection, record) {
  const teamId = server.getRecord('users', userId)?.teamId ?? null
  if (collection === 'users' || collection === 'deletionRequests') return record.id === userId
  if (collection === 'teams') return record.id === teamId
  return record.ownerId === userId || record.horseOwnerId === userId || (teamId !== null && record.teamId === teamId)
}

const isStored = (record) => record !== null && !record.purgedAt

export function canWrite (server, userId, collection, record) {
  const previous = server.getRecord(collection, record.id)
  if (server.getRecord('users', userId) === null || record.ownerId !== userId) return false
  if (previous !== null && (previous.purgedAt || collection === 'auditEntries')) return false
  if (collection === 'horses') return isStored(server.getRecord('clients', record.clientId))
  if (!record.horseId) return true

  const horse = server.getRecord('horses', record.horseId)
  if (!isStored(horse) || !canRead(server, userId, 'horses', horse)) return false
  if (previous === null && (record.teamId !== horse.teamId || record.horseOwnerId !== horse.ownerId)) return false
  return collection !== 'media' || isStored(server.getRecord('visits', record.visitId))
}
