// Returns 'active', 'revoked' or 'expired'. A share stops working at expiresAt exactly.
export function getShareStatus (share, now) {
  if (share.revokedAt !== null) return 'revoked'
  return now < share.expiresAt ? 'active' : 'expired'
}

// A team link works only while its owner is in the team that it was made for.
export function hasOwnerLeftTeam (share, owner) {
  return share.recipientType === 'team' && owner.teamId !== share.teamId
}
