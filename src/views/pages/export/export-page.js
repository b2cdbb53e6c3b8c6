import FileArchive from 'lucide-react-native/icons/file-archive'
import FileText from 'lucide-react-native/icons/file-text'
import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useSearchParams } from 'react-router-native'

import { exportPdf, exportZip } from '#core/export/commands.js'
import { getDateRangeError, isCheckedByDefault, listClientNames } from '#core/export/export-scope.js'
import { selectExportEntries } from '#core/export/selectors.js'
import { selectIsHistoryLoaded, selectIsHorseLoaded } from '#core/records/selectors.js'
import { syncNow } from '#core/sync/commands.js'
import { formatCount } from '#shared/format-count.js'
import { addCalendarDays } from '#shared/local-time.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { ExportJobPage } from '#views/components/export/export-job-page.js'
import { useExportJob } from '#views/components/export/use-export-job.js'
import { OfflineBanner } from '#views/components/offline-banner.js'
import { SectionLabel } from '#views/components/section-label.js'
import { SkeletonRows } from '#views/components/skeleton-rows.js'
import { Text } from '#views/components/text.js'
import { useToday } from '#views/hooks/use-today.js'
import { PageLayout } from '#views/layouts/page-layout.js'

import { ExportVisits } from './export-visits.js'
import { FormatFields } from './format-fields.js'
import { ScopeFields } from './scope-fields.js'

const DEFAULT_RANGE_DAY_COUNT = 30
const MAX_FOOTER_NAME_COUNT = 2
const NO_ENTRIES = []

const FORMATS = {
  pdf: { label: 'Export PDF', icon: FileText, createCommand: exportPdf },
  zip: { label: 'Export zip', icon: FileArchive, createCommand: exportZip }
}

function ClientSummary ({ clientNames }) {
  if (clientNames.length === 0) return <Text variant='detail' color='textSecondary'>No visits to export</Text>
  const [firstName, ...otherNames] = clientNames
  const isShortened = clientNames.length > MAX_FOOTER_NAME_COUNT
  const names = isShortened ? [firstName, formatCount(otherNames.length, 'other client')] : clientNames

  return (
    <Text variant='detail' color='textSecondary'>
      Holds the records of <Text variant='detailStrong'>{names.join(' and ')}</Text>
    </Text>
  )
}

export function ExportPage () {
  const dispatch = useDispatch()
  const [searchParams] = useSearchParams()
  const today = useToday()
  const exportJob = useExportJob()
  const isUnsentOffered = searchParams.get('scope') === 'unsent'
  const [scope, setScope] = useState({
    type: isUnsentOffered ? 'unsent' : 'horse',
    horseId: searchParams.get('horseId'),
    startDate: addCalendarDays(today, -DEFAULT_RANGE_DAY_COUNT),
    endDate: today,
    clientId: null
  })
  const [options, setOptions] = useState({ format: 'pdf', includeNotes: true, includeHistory: false })
  const [choicesByVisitId, setChoicesByVisitId] = useState({})
  const isLoaded = useSelector((state) => (
    scope.type === 'horse' ? selectIsHorseLoaded(state, scope.horseId) : selectIsHistoryLoaded(state)
  ))
  const entries = useSelector((state) => isLoaded ? selectExportEntries(state, scope) : NO_ENTRIES)

  // The PDF prints receivedAt, which only a pull brings to the phone.
  useEffect(() => {
    dispatch(syncNow())
  }, [dispatch])

  if (exportJob.job) return <ExportJobPage title='Export' exportJob={exportJob} />

  const isScopeValid = scope.type === 'horse' ? scope.horseId !== null : !getDateRangeError(scope)
  const isChecked = (entry) => choicesByVisitId[entry.id] ?? isCheckedByDefault(entry, scope)
  const checkedEntries = entries.filter(isChecked)
  const clientNames = listClientNames(checkedEntries)
  const { label, icon, createCommand } = FORMATS[options.format]

  function changeScope (changes) {
    setScope({ ...scope, ...changes })
    setChoicesByVisitId({})
  }

  function setEntriesChecked (changedEntries, value) {
    setChoicesByVisitId({ ...choicesByVisitId, ...Object.fromEntries(changedEntries.map(({ id }) => [id, value])) })
  }

  function startExport () {
    exportJob.start((controls) => createCommand({ ...options, ...controls, entries: checkedEntries }))
  }

  const footer = (
    <>
      {isScopeValid && isLoaded && <ClientSummary clientNames={clientNames} />}
      <Button label={label} icon={icon} isDisabled={checkedEntries.length === 0} onPress={startExport} />
    </>
  )

  return (
    <PageLayout
      title='Export'
      banner={<OfflineBanner>No signal. What is on this phone can still be exported.</OfflineBanner>}
      footer={footer}
    >
      <SectionLabel label='What to export' style={styles.firstLabel} />
      <ScopeFields scope={scope} isUnsentOffered={isUnsentOffered} onChange={changeScope} />
      {isScopeValid && !isLoaded && <SkeletonRows rowCount={3} />}
      {isScopeValid && isLoaded && (
        <ExportVisits scope={scope} entries={entries} isChecked={isChecked} onCheck={setEntriesChecked} />
      )}
      {clientNames.length > MAX_FOOTER_NAME_COUNT && (
        <>
          <SectionLabel label='Clients in the file' detail={clientNames.length} />
          <Text style={styles.clientNames}>{clientNames.join(', ')}</Text>
        </>
      )}
      <FormatFields options={options} onChange={(changes) => setOptions({ ...options, ...changes })} />
    </PageLayout>
  )
}

const styles = StyleSheet.create({
  firstLabel: { marginTop: 0 },
  clientNames: { marginBottom: SPACING.sm }
})
