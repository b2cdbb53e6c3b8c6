import { PageHeader } from './page-header.js'
import { Screen } from './screen.js'

// A page pushed over the tabs. backIcon is 'back' or 'close'.
export function PageLayout ({ title, subtitle, backIcon = 'back', headerRight, ...screenProps }) {
  const header = <PageHeader title={title} subtitle={subtitle} backIcon={backIcon} headerRight={headerRight} />
  return <Screen header={header} {...screenProps} />
}
