import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSearchParams } from 'react-router-native'

import { selectHorseTimeline } from '#core/visits/selectors.js'
import { hasEveryTag, listTagsInUse } from '#core/visits/tag-filter.js'
import { joinParts } from '#shared/visit-text.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { EmptyState } from '#views/components/empty-state.js'
import { PageList } from '#views/components/page-list.js'
import { SectionLabel } from '#views/components/section-label.js'
import { SkeletonRows } from '#views/components/skeleton-rows.js'
import { TagFilter } from '#views/components/tag-filter.js'
import { Text } from '#views/components/text.js'
import { buildTimelineItems } from '#views/components/visits/timeline-items.js'
import { useIsHorseLoaded } from '#views/components/visits/use-horse-history.js'
import { useTopPageSelector } from '#views/hooks/use-top-page-selector.js'

import { HorseOverview } from './horse-overview.js'
import { TimelineRow } from './timeline-row.js'

// The selected tags live in the route, as ?tag=front&tag=hind.
function useSelectedTags () {
  const [searchParams, setSearchParams] = useSearchParams()
  const selectedTags = useMemo(() => searchParams.getAll('tag'), [searchParams])
  return [selectedTags, (tags) => setSearchParams({ tag: tags }, { replace: true })]
}

// The whole page is one virtualised list: the overview and the first year's heading are its header.
export function Timeline ({ horse }) {
  const isLoaded = useIsHorseLoaded(horse.id)
  const visits = useTopPageSelector((state) => selectHorseTimeline(state, horse.id))
  const [selectedTags, setSelectedTags] = useSelectedTags()

  const [firstYear, ...items] = useMemo(() => (
    isLoaded ? buildTimelineItems(visits.filter((visit) => hasEveryTag(visit, horse, selectedTags))) : []
  ), [horse, isLoaded, selectedTags, visits])
  const tags = [...new Set([...listTagsInUse([...visits, horse]), ...selectedTags])]

  const header = (
    <>
      <HorseOverview horse={horse} visits={visits} isLoaded={isLoaded} />
      <SectionLabel label={joinParts(['Visits', firstYear?.year])} detail={firstYear?.visitCount} />
      {visits.length > 0 && <TagFilter tags={tags} selectedTags={selectedTags} onChange={setSelectedTags} />}
    </>
  )

  function renderItem ({ item }) {
    if (item.type === 'year') return <SectionLabel isAboveRows label={item.year} detail={item.visitCount} />
    return <TimelineRow visit={item.visit} hasDivider={!item.isLast} />
  }

  return (
    <PageList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={isLoaded
        ? <NoVisits isFiltered={visits.length > 0} onClearFilter={() => setSelectedTags([])} />
        : <SkeletonRows />}
    />
  )
}

function NoVisits ({ isFiltered, onClearFilter }) {
  if (!isFiltered) {
    return <EmptyState title='No visits yet' message='Each visit will be listed here, with its photos and notes.' />
  }

  return (
    <View style={styles.noMatch}>
      <Text variant='name'>No visit has all of those tags</Text>
      <Button variant='link' label='Show all visits' onPress={onClearFilter} />
    </View>
  )
}

const styles = StyleSheet.create({
  noMatch: { alignItems: 'flex-start', paddingTop: SPACING.lg }
})
