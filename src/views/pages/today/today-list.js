import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectHorseSummaries, selectRecentVisits } from '#core/records/selectors.js'
import { syncNow } from '#core/sync/commands.js'
import { selectIsRestored } from '#core/sync/selectors.js'
import { groupDueHorses } from '#core/visits/due-list.js'
import { selectHorseEntries } from '#core/visits/selectors.js'
import { partitionTodayVisits } from '#core/visits/today.js'
import { formatCount } from '#shared/format-count.js'
import { formatCalendarDate } from '#shared/local-time.js'
import { joinParts } from '#shared/visit-text.js'
import { SPACING } from '#styles/spacing.js'
import { EmptyState } from '#views/components/empty-state.js'
import { PageList } from '#views/components/page-list.js'
import { RestoreProgress } from '#views/components/restore-progress.js'
import { SectionLabel } from '#views/components/section-label.js'
import { SkeletonRows } from '#views/components/skeleton-rows.js'
import { Text } from '#views/components/text.js'
import { useNow } from '#views/hooks/use-now.js'
import { useRefreshControl } from '#views/hooks/use-refresh-control.js'
import { useToday } from '#views/hooks/use-today.js'
import { useTopPageSelector } from '#views/hooks/use-top-page-selector.js'

import { DueHorseRow } from './due-horse-row.js'
import { buildTodayItems } from './today-items.js'
import { FinishedVisitRow, OpenVisitCard } from './visit-rows.js'

export function TodayList () {
  const dispatch = useDispatch()
  const now = useNow()
  const today = useToday()
  const isRestored = useSelector(selectIsRestored)
  const recentVisits = useTopPageSelector(selectRecentVisits)
  const horseEntries = useSelector(selectHorseEntries)
  const horseSummaries = useTopPageSelector(selectHorseSummaries)
  const refreshControl = useRefreshControl(() => dispatch(syncNow()))

  // Until every visit has been restored, a horse that was shod last week could read as overdue.
  const dueGroups = useMemo(() => (
    isRestored ? groupDueHorses(horseEntries, horseSummaries, today) : []
  ), [horseEntries, horseSummaries, isRestored, today])
  const { openVisits, finishedVisits } = partitionTodayVisits(recentVisits, { now, today })
  const visitCount = openVisits.length + finishedVisits.length

  function renderItem ({ item: { type, key, ...props } }) {
    if (type === 'label') return <SectionLabel isAboveRows label={props.label} detail={props.count} />
    if (type === 'open') return <OpenVisitCard {...props} now={now} />
    return type === 'finished' ? <FinishedVisitRow {...props} /> : <DueHorseRow {...props} today={today} />
  }

  return (
    <PageList
      data={buildTodayItems({ openVisits, finishedVisits, dueGroups })}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      refreshControl={refreshControl}
      ListHeaderComponent={(
        <View style={styles.header}>
          <Text variant='mono' color='textSecondary'>
            {joinParts([formatCalendarDate(today, 'EEEE d MMMM'), visitCount > 0 && formatCount(visitCount, 'visit')])}
          </Text>
          {!isRestored && <><Text variant='name'>Fetching your records</Text><RestoreProgress /></>}
        </View>
      )}
      ListEmptyComponent={isRestored ? NoVisits : SkeletonRows}
    />
  )
}

function NoVisits () {
  return (
    <EmptyState
      title='No visits yet today'
      message='Start one when you get to the horse. Horses due this week will be listed here, by yard.'
      style={styles.empty}
    />
  )
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.lg },
  empty: { paddingTop: '20%' }
})
