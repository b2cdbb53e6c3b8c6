// Stand-ins for what leaves the app on a phone: the share sheet, links and system settings. Each request is appended
// to window.systemRequests and dispatched as a 'systemrequest' event, for tests and the preview's panel.

export function createSystemUi ({ fileCache }) {
  window.systemRequests = []

  function recordRequest (request) {
    window.systemRequests.push(request)
    window.dispatchEvent(new CustomEvent('systemrequest', { detail: request }))
  }

  async function shareFile ({ uri, fileName, contentType }) {
    const blob = new Blob([await fileCache.readBlob(uri)], { type: contentType })
    Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName }).click()
    recordRequest({ type: 'shareFile', fileName, contentType })
  }

  return {
    shareFile,
    shareLink: async ({ url, message }) => recordRequest({ type: 'shareLink', url, message }),
    openLink: async (url) => recordRequest({ type: 'openLink', url }),
    openSettings: async () => recordRequest({ type: 'openSettings' })
  }
}
