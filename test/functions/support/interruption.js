// Stops a job partway, as a timeout or a crash would.

const PAGE_SIZE = 2

// Returns a context in which every transaction or batch after the first commitCount fails.
export function interruptAfter (context, commitCount) {
  let remainingCount = commitCount
  const wrapCommit = (commit) => (...args) => {
    if (remainingCount-- <= 0) return Promise.reject(new Error(`Interrupted: commitCount=${commitCount}`))
    return commit(...args)
  }

  const firestore = {
    runTransaction: wrapCommit((...args) => context.firestore.runTransaction(...args)),
    collection: (path) => context.firestore.collection(path),
    doc: (path) => context.firestore.doc(path),
    batch () {
      const batch = context.firestore.batch()
      return Object.assign(batch, { commit: wrapCommit(batch.commit.bind(batch)) })
    }
  }
  return { ...context, firestore }
}

// Runs job with small pages until it completes, letting each run commit once more than the last. Resolves the number of
// interruptions.
export async function runWithInterruptions (context, job) {
  for (let commitCount = 1; ; commitCount++) {
    try {
      await job(interruptAfter({ ...context, pageSize: PAGE_SIZE }, commitCount))
      return commitCount - 1
    } catch (error) {
      if (!error.message.includes('Interrupted')) throw error
    }
  }
}
