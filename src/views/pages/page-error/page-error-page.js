import { ErrorState } from '#views/components/error-state.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { TabLayout } from '#views/layouts/tab-layout.js'

// Takes the place of a page that threw while rendering, and keeps its way out.
export function PageErrorPage ({ isTab, onRetry }) {
  const Layout = isTab ? TabLayout : PageLayout
  return <Layout title='Clinch' isScrollable={false}><ErrorState onRetry={onRetry} /></Layout>
}
