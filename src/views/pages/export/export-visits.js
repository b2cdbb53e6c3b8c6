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

// entries are those of selectExportEntries. onCheck(entries, isChecked) checks or unchecks some of them.
export function ExportVisits ({ scope, entries, isChecked, onCheck }) {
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
        isChecked={isChecked(entry)}
        onChange={(value) => onCheck([entry], value)}
        hasDivider={hasDivider}
      />
    )
  }

  return (
    <>
      <SectionLabel
        label='Visits'
        detail={`${entries.filter(isChecked).length} of ${entries.length}`}
        style={styles.label}
      />
      <VisitChecklist
        visits={entries}
        isChecked={isChecked}
        renderVisit={renderVisit}
        onCheckAll={() => onCheck(entries, true)}
        onUncheckAll={() => onCheck(entries, false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  empty: { marginTop: SPACING.lg },
  label: { marginTop: SPACING.xl, marginBottom: 0 }
})
