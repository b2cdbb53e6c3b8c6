// Services exchange percent-encoded URIs; most native libraries take plain paths.

const FILE_SCHEME = 'file://'

export function encodePath (path) {
  return path.split('/').map(encodeURIComponent).join('/')
}

// Accepts a plain path or a file URI, since libraries return either.
export function toFileUri (pathOrUri) {
  return pathOrUri.startsWith('/') ? FILE_SCHEME + encodePath(pathOrUri) : pathOrUri
}

export function toPath (uri) {
  if (!uri.startsWith(FILE_SCHEME)) throw new Error(`Invalid file URI: uri=${uri}, expected the file:// scheme`)
  return decodeURIComponent(uri.slice(FILE_SCHEME.length))
}
