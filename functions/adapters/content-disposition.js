// The Content-Disposition value that saves a download as fileName (RFC 6266, with RFC 8187 encoding).
export function formatContentDisposition (fileName) {
  const encodedName = encodeURIComponent(fileName.toWellFormed())
    .replace(/['()*]/g, (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`)
  return `attachment; filename*=UTF-8''${encodedName}`
}
