import { useMemo } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectPreferences } from '#core/preferences/selectors.js'
import { selectAreVisitDetailsLoaded, selectVisitAuditEntries } from '#core/records/selectors.js'
import { describeAuditEntries } from '#shared/audit-text.js'
import { formatCalendarDate, getVisitDate } from '#shared/local-time.js'
import { joinParts } from '#shared/visit-text.js'
import { SPACING } from '#styles/spacing.js'
import { useIsOwnRecord } from '#views/components/media/use-is-own-record.js'
import { useVisitMedia } from '#views/components/media/use-visit-media.js'
import { PageList } from '#views/components/page-list.js'
import { SkeletonRows } from '#views/components/skeleton-rows.js'
import { Text } from '#views/components/text.js'
import { VisitRoute } from '#views/components/visits/visit-route.js'
import { PageLayout } from '#views/layouts/page-layout.js'

import { AuditEntryRow, EntryHeading } from './audit-entry-row.js'

export function VisitHistoryPage () {
  return <VisitRoute Page={VisitHistory} />
}

function VisitHistory ({ visit, horse }) {
  // The visit's audit entries load with its media.
  useVisitMedia(visit.id)
  const isOwnVisit = useIsOwnRecord(visit)
  const isLoaded = useSelector((state) => selectAreVisitDetailsLoaded(state, visit.id))
  const auditEntries = useSelector((state) => selectVisitAuditEntries(state, visit.id))
  const { toeLengthUnit } = useSelector(selectPreferences)
  const entries = useMemo(() => (
    describeAuditEntries(auditEntries, visit, toeLengthUnit)
  ), [auditEntries, toeLengthUnit, visit])

  const startEntry = (
    <EntryHeading
      title='Visit started'
      visit={visit}
      time={visit.startedAt}
      authorName={visit.authorName}
      style={styles.start}
    />
  )

  return (
    <PageLayout
      title='Edit history'
      subtitle={joinParts([horse.name, formatCalendarDate(getVisitDate(visit))])}
      isScrollable={false}
    >
      <PageList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <AuditEntryRow entry={item} visit={visit} isOwnVisit={isOwnVisit} />}
        ListEmptyComponent={isLoaded ? NoChanges : SkeletonRows}
        ListFooterComponent={startEntry}
      />
    </PageLayout>
  )
}

function NoChanges () {
  return (
    <Text color='textSecondary' style={styles.empty}>
      No changes yet. Every change to this visit will be listed here, with who made it and when.
    </Text>
  )
}

const styles = StyleSheet.create({
  start: { paddingTop: SPACING.md },
  empty: { paddingTop: SPACING.lg }
})
