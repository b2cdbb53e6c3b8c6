// The navigation state: the tabs that have been opened, and the pages pushed over them.
// An entry is { id, route, location }. A page that is animating out also has exit: 'slide' or 'hold'.

export const EMPTY_STACK = { tabs: [], activeTabId: null, pages: [], nextId: 1 }

export function listOpenPages (stack) {
  return stack.pages.filter((page) => !page.exit)
}

export function getTopEntryId (stack) {
  return listOpenPages(stack).at(-1)?.id ?? stack.activeTabId
}

function updateLocation (entries, id, location) {
  return entries.map((entry) => entry.id === id ? { ...entry, location } : entry)
}

function closePagesFrom (pages, startIndex) {
  return pages.map((page, index) => index >= startIndex && !page.exit ? { ...page, exit: 'slide' } : page)
}

// A tab keeps its query string unless location has one of its own.
function showTab (stack, { route, location }) {
  const id = route.path
  const tab = stack.tabs.find((other) => other.id === id)
  const tabs = tab
    ? updateLocation(stack.tabs, id, location.search ? location : tab.location)
    : [...stack.tabs, { id, route, location }]
  return { ...stack, tabs, activeTabId: id, pages: closePagesFrom(stack.pages, 0) }
}

function openLocation (stack, { sourceId, route, location, isReplacing }) {
  const source = [...stack.tabs, ...stack.pages].find((entry) => entry.id === sourceId && !entry.exit)
  if (source?.location.pathname === location.pathname || (isReplacing && source?.route === route)) {
    const tabs = updateLocation(stack.tabs, sourceId, location)
    return { ...stack, tabs, pages: updateLocation(stack.pages, sourceId, location) }
  }
  if (route.isTab) return showTab(stack, { route, location })

  // A page is never open twice, so two copies cannot edit one record and a double tap pushes once.
  const openIndex = stack.pages.findIndex((page) => !page.exit && page.location.pathname === location.pathname)
  if (openIndex !== -1) {
    const pages = updateLocation(stack.pages, stack.pages[openIndex].id, location)
    return { ...stack, pages: closePagesFrom(pages, openIndex + 1) }
  }

  const pages = stack.pages.map((page) => isReplacing && page === source ? { ...page, exit: 'hold' } : page)
  return { ...stack, pages: [...pages, { id: stack.nextId, route, location }], nextId: stack.nextId + 1 }
}

// Counts from the source page, so that a second request from a page that is already closing does nothing.
function closePages (stack, { sourceId, pageCount }) {
  const openPages = listOpenPages(stack)
  const sourceIndex = openPages.findIndex((page) => page.id === sourceId)
  if (sourceIndex === -1) return stack
  const firstClosedPage = openPages[Math.max(sourceIndex - pageCount + 1, 0)]
  return { ...stack, pages: closePagesFrom(stack.pages, stack.pages.indexOf(firstClosedPage)) }
}

function removePage (stack, { sourceId }) {
  return { ...stack, pages: stack.pages.filter((page) => page.id !== sourceId) }
}

const REDUCERS = { open: openLocation, close: closePages, remove: removePage }

export function reduceStack (stack, action) {
  return REDUCERS[action.type](stack, action)
}
