export const DEFAULT_PAGE_SIZE = 400

// Firestore's limit on the values of one `in` filter.
export const MAX_IN_QUERY_VALUE_COUNT = 30

// Yields a query's snapshots one page at a time. The caller may change or delete each page's documents.
export async function * readPages (query, pageSize = DEFAULT_PAGE_SIZE) {
  let page = (await query.limit(pageSize).get()).docs
  while (page.length > 0) {
    yield page
    page = page.length < pageSize ? [] : (await query.startAfter(page.at(-1)).limit(pageSize).get()).docs
  }
}
