import { ThemeProvider } from '#styles/theme.js'

import { PageLayout } from './page-layout.js'

// A page that plays or records, which is dark in either theme.
export function MediaLayout (pageProps) {
  return <ThemeProvider isDark><PageLayout backIcon='close' isScrollable={false} {...pageProps} /></ThemeProvider>
}
