import { readPages } from '../support/read-pages.js'

// Calls write(batch, snapshot) for every result of query, and commits one batch per page.
export async function writePages (context, query, write) {
  for await (const page of readPages(query, context.pageSize)) {
    const batch = context.firestore.batch()
    for (const snapshot of page) write(batch, snapshot)
    await batch.commit()
  }
}

export function deleteResults (context, query) {
  return writePages(context, query, (batch, snapshot) => batch.delete(snapshot.ref))
}
