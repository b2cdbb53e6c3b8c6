import Lock from 'lucide-react-native/icons/lock'
import Share from 'lucide-react-native/icons/share'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { findLastVisit, findRepeatableVisit } from '#core/visits/last-visit.js'
import { selectHorseTimeline } from '#core/visits/selectors.js'
import { formatCalendarDate, getVisitDate } from '#shared/local-time.js'
import { getVisitStatus } from '#shared/visit-status.js'
import { describeVisitTimes } from '#shared/visit-text.js'
import { PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { Banner } from '#views/components/banner.js'
import { Button } from '#views/components/button.js'
import { IconButton } from '#views/components/icon-button.js'
import { CaptureBar } from '#views/components/media/capture-bar.js'
import { useIsOwnRecord } from '#views/components/media/use-is-own-record.js'
import { VisitMediaSection } from '#views/components/media/visit-media-section.js'
import { VisitRoute } from '#views/components/visits/visit-route.js'
import { useNow } from '#views/hooks/use-now.js'
import { PageLayout } from '#views/layouts/page-layout.js'

import { HoovesSection } from './hooves-section.js'
import { LastVisitSummary } from './last-visit-summary.js'
import { isSameApartFromNotes } from './live-visit.js'
import { NotesSection } from './notes-section.js'
import { OtherOpenVisitBanner } from './other-open-visit-banner.js'
import { ReadOnlySections } from './read-only-sections.js'
import { RecordSection } from './record-section.js'
import { SoundnessSection } from './soundness-section.js'
import { StartToast } from './start-toast.js'
import { SymptomsSection } from './symptoms-section.js'
import { TagsSection } from './tags-section.js'
import { useEndVisit } from './use-end-visit.js'
import { useSharePath } from './use-share-path.js'
import { VisitStatus } from './visit-status.js'
import { WorkSection } from './work-section.js'

export function VisitPage () {
  return <VisitRoute Page={VisitView} isSameVisit={isSameApartFromNotes} />
}

function VisitView ({ visit, horse }) {
  const navigate = useNavigate()
  const now = useNow()
  const endVisit = useEndVisit(visit, horse)
  const sharePath = useSharePath(visit, horse)
  const isOwnVisit = useIsOwnRecord(visit)
  const isOpen = getVisitStatus(visit, now) === 'open'
  const isInProgress = isOpen && isOwnVisit

  const openShare = () => navigate(sharePath)
  const headerRight = isInProgress
    ? <Button variant='secondary' label='End visit' onPress={endVisit} style={styles.endButton} />
    : sharePath && <IconButton icon={Share} label='Share' onPress={openShare} style={styles.shareButton} />

  return (
    <PageLayout
      title={horse.name}
      subtitle={isOpen ? describeVisitTimes(visit, now) : formatCalendarDate(getVisitDate(visit), 'EEE d MMM yyyy')}
      headerRight={headerRight}
      footer={isOwnVisit && <CaptureBar visit={visit} />}
      contentStyle={styles.content}
    >
      <StartToast visit={visit} />
      {/* The banners scroll, because long handling notes would otherwise fill a small screen. */}
      <View style={styles.banners}>
        {isOpen && horse.handlingNotes !== null && <Banner>{horse.handlingNotes}</Banner>}
        {isInProgress && <OtherOpenVisitBanner visit={visit} now={now} />}
        {!isOwnVisit && <Banner tone='info' icon={Lock}>{visit.authorName}’s visit. Only they can change it.</Banner>}
      </View>
      <VisitStatus visit={visit} now={now} />
      {isOwnVisit ? <EditableSections visit={visit} isOpen={isOpen} /> : <ReadOnlySections visit={visit} />}
      <RecordSection visit={visit} horse={horse} sharePath={sharePath} />
    </PageLayout>
  )
}

// What a plain visit needs comes first; hooves and soundness are optional and follow it. Memoised, so that a tick
// of useNow does not interrupt typing.
const EditableSections = memo(function EditableSections ({ visit, isOpen }) {
  const lastVisit = useSelector((state) => findLastVisit(selectHorseTimeline(state, visit.horseId), visit))
  const repeatableVisit = useSelector((state) => findRepeatableVisit(selectHorseTimeline(state, visit.horseId), visit))

  return (
    <>
      <WorkSection visit={visit} isOpen={isOpen} repeatableVisit={repeatableVisit} />
      {isOpen && lastVisit && <LastVisitSummary lastVisit={lastVisit} />}
      <VisitMediaSection visit={visit} />
      <SymptomsSection visit={visit} lastVisit={lastVisit} />
      <NotesSection visit={visit} />
      <TagsSection visit={visit} />
      <HoovesSection visit={visit} />
      <SoundnessSection visit={visit} />
    </>
  )
})

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  banners: { marginHorizontal: -PAGE_PADDING },
  endButton: { marginVertical: SPACING.xs - 1 },
  shareButton: { marginRight: -SPACING.md }
})
