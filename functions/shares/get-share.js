// The public HTTP function behind every link. Each request checks the token, the sharer's access and, on a team link,
// the reader's membership. Whatever the reason, a link that does not work gets the same response.

import { logger } from 'firebase-functions/logger'

import { DAY_MS } from '../shared/limits.js'
import { FONT_DATA } from '../shared/report/font-data.js'
import { getShareStatus, hasOwnerLeftTeam } from '../shared/share-status.js'
import { convertSnapshot, readDocument } from '../support/documents.js'
import { buildEmailPage, ERROR_PAGE, UNAVAILABLE_PAGE } from './pages/notice-pages.js'
import { createPageSender } from './pages/page-sender.js'
import { handleFileIndexRequest, handleMediaRequest, handlePageRequest } from './record-routes.js'
import { isShareToken } from './share-token.js'
import { readShareableHorse } from './shared-records.js'
import { handleCodeRequest, handleSessionRequest } from './team-routes.js'
import { hasTeamSession } from './team-session.js'

const FONT_LIFETIME_MS = 30 * DAY_MS
const FONT_NAMES_BY_PATH = new Map(Object.keys(FONT_DATA).map((fontName) => [`/fonts/${fontName}.woff2`, fontName]))

const PRIVACY_HEADERS = {
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow'
}

// A pattern matches the path below the token. Its groups are passed to the handler.
const RECORD_ROUTES = [
  { pattern: /^$/, handler: handlePageRequest },
  { pattern: /^files$/, handler: handleFileIndexRequest },
  { pattern: /^media\/([\w-]+)\/(original|thumbnail)$/, handler: handleMediaRequest }
]
const TEAM_ROUTES = [
  { pattern: /^code$/, handler: handleCodeRequest },
  { pattern: /^session$/, handler: handleSessionRequest }
]

// Resolves { share, owner, horse }, or null unless the link works now.
async function resolveToken (context, token) {
  if (!isShareToken(token)) return null
  const { docs } = await context.firestore.collection('shares').where('token', '==', token).limit(1).get()
  const [share] = docs.map(convertSnapshot)
  if (!share || getShareStatus(share, context.clock.now()) !== 'active') return null

  const owner = await readDocument(context, 'users', share.ownerId)
  if (!owner || hasOwnerLeftTeam(share, owner)) return null
  const horse = await readShareableHorse(context, owner, share.horseId)
  return horse && { share, owner, horse }
}

function runRoute (routes, routePath, context, scope) {
  const route = routes.find(({ pattern }) => pattern.test(routePath))
  if (!route) return scope.sendPage(UNAVAILABLE_PAGE)
  return route.handler(context, scope, ...route.pattern.exec(routePath).slice(1))
}

async function handleTokenRequest (context, { request, response, sendPage, basePath }) {
  const [, token, ...routeSegments] = request.path.split('/')
  const access = await resolveToken(context, token)
  if (!access) return sendPage(UNAVAILABLE_PAGE)

  const scope = { ...access, request, response, sendPage, sharePath: `${basePath}/${token}` }
  const routePath = routeSegments.join('/')
  if (access.share.recipientType === 'team') {
    if (request.method === 'POST') return runRoute(TEAM_ROUTES, routePath, context, scope)
    if (!await hasTeamSession(context, access.share, request)) {
      return sendPage({ ...buildEmailPage(scope), status: routePath === '' ? 200 : 403 })
    }
  }
  return runRoute(RECORD_ROUTES, routePath, context, scope)
}

export async function getShare (context, request, response) {
  response.set(PRIVACY_HEADERS)
  if (FONT_NAMES_BY_PATH.has(request.path)) {
    response.set('Cache-Control', `public, max-age=${FONT_LIFETIME_MS / 1000}`)
    response.type('font/woff2').send(Buffer.from(FONT_DATA[FONT_NAMES_BY_PATH.get(request.path)], 'base64'))
    return
  }

  const basePath = new URL(context.config.shareBaseUrl).pathname.replace(/\/$/, '')
  const sendPage = createPageSender(response, { basePath, mediaOrigin: context.objectStore.origin })
  try {
    await handleTokenRequest(context, { request, response, sendPage, basePath })
  } catch (error) {
    // The path holds the token, so it is not logged.
    logger.error('Share request failed', { reason: error.message })
    sendPage(ERROR_PAGE)
  }
}
