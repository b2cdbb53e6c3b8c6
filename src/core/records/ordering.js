// Sort orders. The id breaks ties, so that every phone lists records alike.

const compareIds = (left, right) => left.id < right.id ? -1 : 1

// Newest first.
export const compareVisits = (left, right) => right.startedAt - left.startedAt || compareIds(left, right)
export const compareAuditEntries = (left, right) => right.at - left.at || compareIds(left, right)
export const compareShares = (left, right) => right.createdAt - left.createdAt || compareIds(left, right)

// Oldest first.
export const compareMedia = (left, right) => left.capturedAt - right.capturedAt || compareIds(left, right)
export const compareCreationTimes = (left, right) => left.createdAt - right.createdAt || compareIds(left, right)
