// The page, file index and media of a share whose reader is authorised. Each takes the scope that get-share.js builds.

import { createMediaUrl, isVariantStored } from '../media/stored-files.js'
import { formatLocalTime } from '../shared/local-time.js'
import { buildReport } from '../shared/report/report-model.js'
import { UNAVAILABLE_PAGE } from './pages/notice-pages.js'
import { buildFileIndex, buildReportPage } from './pages/report-page.js'
import { readReportSources, readSharedRecords } from './shared-records.js'
import { countView, isNewView } from './view-count.js'

// Resolves null when every record of the share has been deleted.
async function loadReport (context, { share, horse }) {
  const sources = await readReportSources(context, horse, share)
  if (sources.length === 0) return null
  return buildReport(sources, { includeNotes: share.includeNotes, includeHistory: true, now: context.clock.now() })
}

export async function handlePageRequest (context, scope) {
  const { request, sendPage, share, owner, sharePath } = scope
  const report = await loadReport(context, scope)
  if (!report) return sendPage(UNAVAILABLE_PAGE)

  if (isNewView(request)) await countView(context, share)
  const facts = [
    { label: 'Shared by', value: owner.displayName },
    { label: 'Open until', value: formatLocalTime(share.expiresAt, 0, "d MMM yyyy, HH:mm 'UTC'") }
  ]
  sendPage(buildReportPage({ report, facts, sharePath, requestedPage: request.query.page }))
}

export async function handleFileIndexRequest (context, scope) {
  const report = await loadReport(context, scope)
  if (!report) return scope.sendPage(UNAVAILABLE_PAGE)
  scope.response.json(buildFileIndex(report, scope.sharePath))
}

export async function handleMediaRequest (context, { response, sendPage, share, horse }, mediaId, variant) {
  const mediaIds = share.mediaIds.filter((id) => id === mediaId)
  const { media: [media] } = await readSharedRecords(context, horse, { visitIds: [], mediaIds })
  if (!media || !isVariantStored(media, variant)) return sendPage(UNAVAILABLE_PAGE)
  response.redirect(302, await createMediaUrl(context, media, variant))
}
