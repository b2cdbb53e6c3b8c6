import SearchX from 'lucide-react-native/icons/search-x'
import { memo, useEffect, useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { searchVisits } from '#core/search/search-visits.js'
import { parseQueryTerms } from '#core/search/text-match.js'
import { PAGE_PADDING } from '#styles/spacing.js'
import { EmptyState } from '#views/components/empty-state.js'
import { PageList } from '#views/components/page-list.js'
import { SectionLabel } from '#views/components/section-label.js'
import { SkeletonRows } from '#views/components/skeleton-rows.js'
import { PATHS } from '#views/paths.js'

import { SearchResult } from './search-result.js'

function NoResults ({ hasVisits, onClear }) {
  const navigate = useNavigate()

  if (!hasVisits) {
    return (
      <EmptyState
        title='No visits yet'
        message='Once you have recorded one, find it here by any word in its notes or voice notes.'
        actionLabel='Go to Today'
        onAction={() => navigate(PATHS.today)}
        style={styles.empty}
      />
    )
  }
  return (
    <EmptyState
      icon={SearchX}
      title='No visits found'
      message='Try fewer words, or take a filter off.'
      actionLabel='Show all visits'
      onAction={onClear}
      style={styles.empty}
    />
  )
}

export const SearchResults = memo(function SearchResults ({ index, isComplete, filters, onClear }) {
  const listRef = useRef(null)
  const entries = useMemo(() => searchVisits(index ?? [], filters), [index, filters])
  const terms = useMemo(() => parseQueryTerms(filters.query), [filters.query])
  const filterKey = JSON.stringify(filters)

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [filterKey])

  if (entries.length === 0 && isComplete) return <NoResults hasVisits={index.length > 0} onClear={onClear} />

  const count = entries.length.toLocaleString('en-GB')
  return (
    <>
      <View style={styles.padded}>
        <SectionLabel label='Visits' detail={isComplete ? count : `${count} so far`} isAboveRows />
        {entries.length === 0 && <SkeletonRows rowCount={5} />}
      </View>
      <PageList
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => entry.visit.id}
        renderItem={({ item }) => <SearchResult entry={item} terms={terms} />}
      />
    </>
  )
})

const styles = StyleSheet.create({
  padded: { paddingHorizontal: PAGE_PADDING },
  empty: { padding: 2 * PAGE_PADDING }
})
