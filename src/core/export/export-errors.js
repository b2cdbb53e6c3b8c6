// An export that cannot be made as asked. Its message is shown to users.
export class ExportError extends Error {
  name = 'ExportError'
}

export function throwIfAborted (signal) {
  if (signal.aborted) throw Object.assign(new Error('Export aborted'), { name: 'AbortError' })
}
