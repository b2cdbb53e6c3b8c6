import { useEffect, useState } from 'react'
import { useSelector } from 'react-redux'

import { buildSearchIndex } from '#core/search/search-index.js'
import { selectSearchSources } from '#core/search/selectors.js'
import { useIsTopPage } from '#views/hooks/use-is-top-page.js'

// Returns { index, isComplete }; index is null until the first build. One build runs at a time, and none while
// another page is on top, so that Search costs nothing while a visit is being written up.
export function useSearchIndex () {
  const isTopPage = useIsTopPage()
  const sources = useSelector((state) => isTopPage ? selectSearchSources(state) : null)
  const [build, setBuild] = useState({ sources: null, index: null, isRunning: false })

  useEffect(() => {
    if (sources === null || build.isRunning || build.sources === sources) return
    setBuild({ ...build, isRunning: true })
    buildSearchIndex(sources).then((index) => setBuild({ sources, index, isRunning: false }))
  }, [sources, build])

  return { index: build.index, isComplete: build.sources?.isHistoryLoaded === true }
}
