import { EMPTY_STACK, getTopEntryId, listOpenPages, reduceStack } from '#views/navigation/stack.js'

const ROUTES = {
  '/': { path: '/', isTab: true },
  '/search': { path: '/search', isTab: true },
  '/horse': { path: '/horse' },
  '/visit': { path: '/visit' },
  '/media': { path: '/media/:mediaId' }
}

function openPath (stack, path, options) {
  const [pathname, query] = path.split('?')
  const location = { pathname, search: query ? `?${query}` : '' }
  const route = ROUTES[pathname.replace(/\/\d+$/, '')]
  return reduceStack(stack, { type: 'open', sourceId: getTopEntryId(stack), route, location, ...options })
}

const buildStack = (...paths) => ['/', ...paths].reduce((stack, path) => openPath(stack, path), EMPTY_STACK)
const listOpenPaths = (stack) => listOpenPages(stack).map(({ location }) => location.pathname + location.search)

test('pushes pages over the active tab', () => {
  expect(listOpenPaths(buildStack('/horse', '/visit'))).toEqual(['/horse', '/visit'])
})

test('returns to a page that is already open', () => {
  expect(listOpenPaths(buildStack('/horse', '/visit', '/horse'))).toEqual(['/horse'])
})

test('pushes once when a page is requested twice by the same source', () => {
  const stack = openPath(buildStack('/horse'), '/horse', { sourceId: '/' })

  expect(listOpenPaths(stack)).toEqual(['/horse'])
})

test('changes the query string without pushing', () => {
  expect(listOpenPaths(buildStack('/horse', '/horse?tag=front'))).toEqual(['/horse?tag=front'])
})

test('replaces the source page', () => {
  expect(listOpenPaths(openPath(buildStack('/horse'), '/visit', { isReplacing: true }))).toEqual(['/visit'])
})

test('keeps a page mounted when it is replaced by the same route', () => {
  const stack = buildStack('/media/1')

  expect(getTopEntryId(openPath(stack, '/media/2', { isReplacing: true }))).toBe(getTopEntryId(stack))
})

test('closes every page when a tab is opened', () => {
  expect(getTopEntryId(buildStack('/horse', '/visit', '/search'))).toBe('/search')
})

test('keeps a tab’s query string while another tab is active', () => {
  const stack = buildStack('/search?text=heel', '/', '/search')

  expect(stack.tabs.at(-1).location.search).toBe('?text=heel')
})

test('ignores a second close from a page that is closing', () => {
  const stack = buildStack('/horse', '/visit')
  const action = { type: 'close', sourceId: getTopEntryId(stack), pageCount: 1 }

  expect(listOpenPaths([action, action].reduce(reduceStack, stack))).toEqual(['/horse'])
})

test('reopens a page from the copy that is closing', () => {
  const stack = buildStack('/visit')
  const sourceId = getTopEntryId(stack)
  const closedStack = reduceStack(stack, { type: 'close', sourceId, pageCount: 1 })

  expect(listOpenPaths(openPath(closedStack, '/visit', { sourceId }))).toEqual(['/visit'])
})

test('stops at the tab when pageCount exceeds the open pages', () => {
  const stack = buildStack('/horse')

  expect(getTopEntryId(reduceStack(stack, { type: 'close', sourceId: getTopEntryId(stack), pageCount: 2 }))).toBe('/')
})
