// Long work calls this between batches, so that no task blocks rendering or input.
export function yieldToEventLoop () {
  return new Promise((resolve) => setTimeout(resolve, 0))
}
