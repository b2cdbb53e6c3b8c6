// What a release bundle must not hold: development code, or a call that works in Node and Chromium but not on a phone.

const DEVELOPMENT_PATH_PATTERN = /^(dev|test|bench)\//

// Absent from React Native 0.86 and its Hermes (250829098), and not polyfilled.
const MISSING_API_PATTERNS = [
  /\b(structuredClone|DOMException|FinalizationRegistry)\(/,
  /\.(toSorted|throwIfAborted)\(/,
  /\b(Object|Map)\.groupBy\b/,
  /\bArray\.fromAsync\b/,
  /\bAbortSignal\.(timeout|any|abort)\b/,
  /\bsignal\??\.reason\b/,
  /\bcrypto\.(subtle|randomUUID)\b/,
  /\bIntl\.(PluralRules|ListFormat|RelativeTimeFormat|Segmenter|Locale|DisplayNames)\b/,
  /\.(keys|values|entries)\(\)\.(map|filter|find|some|every|reduce|forEach|flatMap|toArray)\(/
]

// sources is [{ filePath, content }], with paths relative to the project. Libraries test for an API before they use
// it, so only the project's own files are searched.
export function findBundleProblems (sources) {
  return sources.filter(({ filePath }) => !filePath.includes('node_modules/')).flatMap(({ filePath, content }) => {
    if (DEVELOPMENT_PATH_PATTERN.test(filePath)) return [`${filePath} is development code`]
    return MISSING_API_PATTERNS
      .flatMap((pattern) => content.match(pattern)?.[0] ?? [])
      .map((match) => `${filePath} uses "${match}", which a phone does not have`)
  })
}
