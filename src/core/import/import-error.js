// A file or row that cannot be used. The message is shown to the farrier.
export class ImportError extends Error {}
