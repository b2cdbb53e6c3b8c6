import { StyleSheet } from 'react-native'

import { formatCalendarDate, getVisitDate } from '#shared/local-time.js'
import { describeWork, joinParts } from '#shared/visit-text.js'
import { SPACING } from '#styles/spacing.js'
import { Banner } from '#views/components/banner.js'
import { SectionLabel } from '#views/components/section-label.js'
import { CheckRow } from '#views/components/shares/check-row.js'
import { VisitChecklist } from '#views/components/shares/visit-checklist.js'

const EMPTY_MESSAGES = {
  horse: 'There is nothing to export: this horse has no visits yet.',
  range: 'There is nothing to export between these dates. Try a wider range.',
  unsent: 'There is nothing to export: every visit is backed up.'
}

// entries are those of selectExportEntries. onTick(entries, isTicked) ticks or unticks some of them.
export function ExportVisits ({ scope, entries, isTicked, onTick }) {
  if (entries.length === 0) {
    return <Banner tone='info' isInset style={styles.empty}>{EMPTY_MESSAGES[scope.type]}</Banner>
  }

  function renderVisit (entry, hasDivider) {
    const { visit, horseName, clientName, isFormerOwner } = entry
    const date = formatCalendarDate(getVisitDate(visit))
    const isOneHorse = scope.type === 'horse'
    return (
      <CheckRow
        title={isOneHorse ? date : horseName}
        subtitle={joinParts([isOneHorse ? describeWork(visit) : date, clientName])}
        warning={isFormerOwner && 'Former owner'}
        isChecked={isTicked(entry)}
        onChange={(isChecked) => onTick([entry], isChecked)}
        hasDivider={hasDivider}
      />
    )
  }

  return (
    <>
      <SectionLabel
        label='Visits'
        detail={`${entries.filter(isTicked).length} of ${entries.length}`}
        style={styles.label}
      />
      <VisitChecklist
        visits={entries}
        isTicked={isTicked}
        renderVisit={renderVisit}
        onTickAll={() => onTick(entries, true)}
        onUntickAll={() => onTick(entries, false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  empty: { marginTop: SPACING.lg },
  label: { marginTop: SPACING.xl, marginBottom: 0 }
})
