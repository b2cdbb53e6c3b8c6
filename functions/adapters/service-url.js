const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]']

export function isLoopback (url) {
  return LOOPBACK_HOSTNAMES.includes(url.hostname)
}

// The error never quotes value, which can hold a password.
export function parseUrl (parameterName, value) {
  if (!value) throw new Error(`Missing parameter: ${parameterName}`)
  if (!URL.canParse(value)) throw new Error(`Invalid parameter: ${parameterName} is not a URL`)
  return new URL(value)
}

export function parseHttpsUrl (parameterName, value) {
  const url = parseUrl(parameterName, value)
  if (url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url))) return url
  throw new Error(`Invalid parameter: ${parameterName} has protocol=${url.protocol}, expected https: unless loopback`)
}
