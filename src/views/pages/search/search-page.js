import { useCallback, useDeferredValue } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectIsRestored } from '#core/sync/selectors.js'
import { PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { Banner } from '#views/components/banner.js'
import { SearchField } from '#views/components/search-field.js'
import { buildVisitPath } from '#views/components/visits/visit-paths.js'
import { TabLayout } from '#views/layouts/tab-layout.js'
import { PATHS } from '#views/paths.js'

import { FilterBar } from './filter-bar.js'
import { SearchResults } from './search-results.js'
import { useSearchFilters } from './use-search-filters.js'
import { useSearchIndex } from './use-search-index.js'

export function SearchPage () {
  const [filters, changeFilters] = useSearchFilters()
  const { index, isComplete: isIndexComplete } = useSearchIndex()
  const isComplete = useSelector(selectIsRestored) && isIndexComplete
  const isPartial = index !== null && !isComplete
  const hasNoVisits = isComplete && index.length === 0
  const deferredFilters = useDeferredValue(filters)
  const navigate = useNavigate()
  const openVisit = useCallback((visit) => navigate(buildVisitPath(visit)), [navigate])
  const clearFilters = useCallback(() => navigate(PATHS.search, { replace: true }), [navigate])

  return (
    <TabLayout
      title='Search'
      isScrollable={false}
      banner={isPartial && <Banner tone='info'>Still loading older visits. More may appear.</Banner>}
    >
      <View style={styles.controls}>
        <SearchField
          label='Search visits'
          placeholder='Notes, horse, client or yard'
          value={filters.query}
          onChangeText={(query) => changeFilters({ query })}
        />
        {!hasNoVisits && <FilterBar filters={filters} onChange={changeFilters} />}
      </View>
      <SearchResults
        index={index}
        isComplete={isComplete}
        filters={deferredFilters}
        onOpen={openVisit}
        onClear={clearFilters}
      />
    </TabLayout>
  )
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md, paddingHorizontal: PAGE_PADDING, paddingTop: PAGE_PADDING }
})
