// The page that stands in for an export form from the moment its export starts.

import CircleAlert from 'lucide-react-native/icons/circle-alert'
import FileCheck from 'lucide-react-native/icons/file-check'
import FileClock from 'lucide-react-native/icons/file-clock'
import Share from 'lucide-react-native/icons/share'
import { StyleSheet, View } from 'react-native'

import { formatByteSize } from '#core/media/format.js'
import { formatCount } from '#shared/format-count.js'
import { SPACING } from '#styles/spacing.js'
import { Button } from '#views/components/button.js'
import { EmptyState } from '#views/components/empty-state.js'
import { ListRow } from '#views/components/list-row.js'
import { OfflineBanner } from '#views/components/offline-banner.js'
import { PageList } from '#views/components/page-list.js'
import { ProgressBar } from '#views/components/progress-bar.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Text } from '#views/components/text.js'
import { useGoBack } from '#views/hooks/use-go-back.js'
import { useLeaveGuard } from '#views/hooks/use-leave-guard.js'
import { PageLayout } from '#views/layouts/page-layout.js'

function RunningPage ({ job: { progress }, cancel, layoutProps }) {
  useLeaveGuard(true, {
    title: 'Stop the export?', message: 'Nothing has been sent yet.', confirmLabel: 'Stop', cancelLabel: 'Keep going'
  })

  return (
    <PageLayout {...layoutProps} footer={<Button variant='secondary' size='large' label='Cancel' onPress={cancel} />}>
      <EmptyState icon={FileClock} title='Making your file' message='Keep Clinch open until it’s ready.'>
        <View>
          <SectionLabel label={progress.label} detail={progress.detail} />
          <ProgressBar label={progress.label} progress={progress.fraction} />
        </View>
      </EmptyState>
    </PageLayout>
  )
}

function IncompletePage ({ job: { file, missingItems }, send, retry, cancel, layoutProps }) {
  const header = (
    <View style={styles.introduction}>
      <Text role='heading' aria-level={2} variant='title'>Couldn’t get {formatCount(missingItems.length, 'file')}</Text>
      <Text color='textSecondary'>
        Nothing has been sent. What’s listed isn’t on this phone and couldn’t be downloaded: either the signal is poor,
        or another phone has yet to back it up.
      </Text>
    </View>
  )
  const footer = (
    <>
      <Button label='Try again' onPress={retry} />
      {file && <Button variant='secondary' label='Send without them' onPress={send} />}
      {!file && <Button variant='secondary' label='Change the export' onPress={cancel} />}
    </>
  )

  return (
    <PageLayout {...layoutProps} banner={<OfflineBanner>No signal.</OfflineBanner>} footer={footer}>
      <PageList
        tabIndex={0}
        data={missingItems}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item }) => <ListRow title={item.title} subtitle={item.detail} />}
      />
    </PageLayout>
  )
}

function ReadyPage ({ job: { file }, send, layoutProps }) {
  const goBack = useGoBack()
  const footer = (
    <>
      <Button label='Send' icon={Share} onPress={send} />
      <Button variant='secondary' label='Done' onPress={goBack} />
    </>
  )

  return (
    <PageLayout {...layoutProps} footer={footer}>
      <EmptyState icon={FileCheck} title='Your file is ready' message='Send it now: it isn’t kept once you leave.'>
        <View>
          <SectionLabel label='File' detail={formatByteSize(file.byteSize)} />
          <Text variant='mono'>{file.fileName}</Text>
        </View>
      </EmptyState>
    </PageLayout>
  )
}

function FailedPage ({ job: { message }, retry, cancel, layoutProps }) {
  const footer = (
    <>
      <Button label='Try again' onPress={retry} />
      <Button variant='secondary' label='Change the export' onPress={cancel} />
    </>
  )

  return (
    <PageLayout {...layoutProps} footer={footer}>
      <EmptyState icon={CircleAlert} title='The file wasn’t made' message={message} />
    </PageLayout>
  )
}

const PAGES_BY_STATUS = { running: RunningPage, incomplete: IncompletePage, ready: ReadyPage, failed: FailedPage }

// exportJob is the result of useExportJob, with a job that is not null.
export function ExportJobPage ({ title, subtitle, exportJob }) {
  const Page = PAGES_BY_STATUS[exportJob.job.status]
  return <Page {...exportJob} layoutProps={{ title, subtitle, isScrollable: false }} />
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, paddingTop: SPACING.xl, paddingBottom: SPACING.sm }
})
