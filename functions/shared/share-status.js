// Returns 'active', 'revoked' or 'expired'. A share stops working at expiresAt exactly.
export function getShareStatus (share, now) {
  if (share.revokedAt !== null) return 'revoked'
  return now < share.expiresAt ? 'active' : 'expired'
}
