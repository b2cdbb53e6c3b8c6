// Reads a team's members and invitations. Only the server writes them, so they are not part of record sync.

import { collection, getDocs, query, where } from 'firebase/firestore/lite'

export function createTeamDirectory ({ firestore }) {
  async function listDocuments (collectionName, field, value) {
    const snapshot = await getDocs(query(collection(firestore, collectionName), where(field, '==', value)))
    return snapshot.docs.map((entry) => ({ ...entry.data(), id: entry.id }))
  }

  return {
    listMembers: (teamId) => listDocuments('teamMembers', 'teamId', teamId),
    listSentInvitations: (teamId) => listDocuments('teamInvites', 'teamId', teamId),
    listReceivedInvitations: (email) => listDocuments('teamInvites', 'email', email)
  }
}
