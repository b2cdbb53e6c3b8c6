export function throwIfAborted (signal) {
  if (signal.aborted) throw Object.assign(new Error('Export aborted'), { name: 'AbortError' })
}
