import SearchX from 'lucide-react-native/icons/search-x'
import { memo, useEffect, useMemo, useRef, useState } from 'react'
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

// The list lays out every item that it is given, so it gets more of a long result as it is scrolled.
const PAGE_SIZE = 200
// Every keystroke redraws the rows, so only about one is drawn beyond the screen.
const DRAW_DISTANCE = 80

function NoResults ({ hasVisits, onClear }) {
  const navigate = useNavigate()

  if (!hasVisits) {
    return (
      <EmptyState
        title='No visits yet'
        message='Once you have recorded one, find it here by any word in its notes or voice notes.'
        actionLabel='Go to Today'
        onAction={() => navigate(PATHS.today)}
        hasPagePadding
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
      hasPagePadding
    />
  )
}

// The list and its rows use no router hook: each keystroke changes the location, which would render them all at once
// instead of in the background.
export const SearchResults = memo(function SearchResults ({ index, isComplete, filters, onOpen, onClear }) {
  const listRef = useRef(null)
  const entries = useMemo(() => searchVisits(index ?? [], filters), [index, filters])
  const terms = useMemo(() => parseQueryTerms(filters.query), [filters.query])
  const filterKey = JSON.stringify(filters)
  const [paging, setPaging] = useState(null)
  const listedCount = paging?.filterKey === filterKey ? paging.listedCount : PAGE_SIZE
  const listedEntries = useMemo(() => entries.slice(0, listedCount), [entries, listedCount])

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [filterKey])

  function listMoreEntries () {
    if (listedCount < entries.length) setPaging({ filterKey, listedCount: listedCount + PAGE_SIZE })
  }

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
        data={listedEntries}
        onEndReached={listMoreEntries}
        onEndReachedThreshold={2}
        drawDistance={DRAW_DISTANCE}
        renderItem={({ item }) => <SearchResult entry={item} terms={terms} onOpen={onOpen} />}
      />
    </>
  )
})

const styles = StyleSheet.create({
  padded: { paddingHorizontal: PAGE_PADDING }
})
