// Service worker that serves the preview's stored files (services/file-cache.js) to <img>, <video> and fetch.

const CACHE_NAME = 'device-files'
const PATH_PREFIX = '/device-files/'

self.addEventListener('install', () => self.skipWaiting())

// A first visit and a hard reload both leave the page uncontrolled until it is claimed.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()))

self.addEventListener('fetch', (event) => {
  if (event.request.url.startsWith(self.location.origin + PATH_PREFIX)) event.respondWith(serveFile(event.request))
})

async function serveFile (request) {
  const cache = await caches.open(CACHE_NAME)
  const response = await cache.match(request.url)
  if (!response) return new Response(null, { status: 404 })

  const range = request.headers.get('Range')?.match(/^bytes=(\d+)-(\d*)$/)
  if (!range) return response

  const blob = await response.blob()
  const start = Number(range[1])
  const end = Math.min(Number(range[2] || Infinity), blob.size - 1)
  if (start > end) return new Response(null, { status: 416, headers: { 'Content-Range': `bytes */${blob.size}` } })

  return new Response(blob.slice(start, end + 1, blob.type), {
    status: 206,
    headers: { 'Accept-Ranges': 'bytes', 'Content-Range': `bytes ${start}-${end}/${blob.size}` }
  })
}
