import Braces from 'lucide-react-native/icons/braces'
import Download from 'lucide-react-native/icons/download'
import Images from 'lucide-react-native/icons/images'
import Table from 'lucide-react-native/icons/table'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { exportAllRecords } from '#core/backup/commands.js'
import { selectBackupRecords } from '#core/backup/selectors.js'
import { selectIsHistoryLoaded } from '#core/records/selectors.js'
import { selectIsRestored } from '#core/sync/selectors.js'
import { formatCount } from '#shared/format-count.js'
import { Banner } from '#views/components/banner.js'
import { Button } from '#views/components/button.js'
import { EmptyState } from '#views/components/empty-state.js'
import { ExportJobPage } from '#views/components/export/export-job-page.js'
import { useExportJob } from '#views/components/export/use-export-job.js'
import { ListRow } from '#views/components/list-row.js'
import { SectionLabel } from '#views/components/section-label.js'
import { SkeletonRows } from '#views/components/skeleton-rows.js'
import { Text } from '#views/components/text.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { PATHS } from '#views/paths.js'

const TITLE = 'Export all my records'

function ExportContents ({ records: { clients, horses, visits } }) {
  const navigate = useNavigate()
  const counts = [
    formatCount(clients.length, 'client'), formatCount(horses.length, 'horse'), formatCount(visits.length, 'visit')
  ]

  return (
    <>
      <Text color='textSecondary'>
        Your records are yours. This makes one zip to keep, or to take to another app. It holds your clients’ contact
        details and all your notes, so send it only to yourself.
      </Text>
      <SectionLabel isAboveRows label='In the zip' />
      <ListRow icon={Table} title='Three spreadsheets' subtitle={counts.join(' · ')} />
      <ListRow
        icon={Braces}
        title='The full record'
        subtitle='Everything, with transcripts and edit history, as JSON.'
        hasDivider={false}
      />
      <SectionLabel isAboveRows label='Not in the zip' />
      <ListRow
        icon={Images}
        title='Photos, videos and voice notes'
        subtitle='Export them by horse or by date.'
        hasChevron
        hasDivider={false}
        onPress={() => navigate(PATHS.exportVisits)}
      />
    </>
  )
}

function ExportAllForm ({ onStart }) {
  const navigate = useNavigate()
  const isComplete = useSelector((state) => selectIsHistoryLoaded(state) && selectIsRestored(state))
  const records = useSelector((state) => isComplete ? selectBackupRecords(state) : null)

  if (records?.clients.length === 0 && records.visits.length === 0) {
    return (
      <PageLayout title={TITLE}>
        <EmptyState
          title='Nothing to export yet'
          message='Your clients, horses and visits will all be here to take with you.'
          actionLabel='Go to Clients'
          onAction={() => navigate(PATHS.clients)}
        />
      </PageLayout>
    )
  }

  return (
    <PageLayout
      title={TITLE}
      banner={!isComplete && <Banner tone='info'>Still loading your records. Export once they are here.</Banner>}
      footer={<Button label='Make the zip' icon={Download} isDisabled={!isComplete} onPress={onStart} />}
    >
      {isComplete ? <ExportContents records={records} /> : <SkeletonRows rowCount={3} />}
    </PageLayout>
  )
}

export function ExportAllPage () {
  const exportJob = useExportJob()
  if (exportJob.job !== null) return <ExportJobPage title={TITLE} exportJob={exportJob} />
  return <ExportAllForm onStart={() => exportJob.start(exportAllRecords)} />
}
