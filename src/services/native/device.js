export const device = {
  // The two-letter region of the phone's locale ('en-GB' gives 'GB'), or null when the locale has none.
  getRegion () {
    const { locale } = new Intl.DateTimeFormat().resolvedOptions()
    return locale.match(/[-_]([A-Z]{2})(?![A-Za-z])/)?.[1] ?? null
  }
}
