import { zodResolver } from '@hookform/resolvers/zod'
import Link from 'lucide-react-native/icons/link'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useSearchParams } from 'react-router-native'

import { createShare } from '#core/shares/commands.js'
import {
  buildFullSelection, createSelection, getCheckedState, getVisitSelection, isFormerOwnerVisit, isMediaChecked,
  listSelectedVisits, mayHaveSound, setMediaChecked, setVisitChecked
} from '#core/shares/share-selection.js'
import { selectIsOnline } from '#core/sync/selectors.js'
import { formatCount } from '#shared/format-count.js'
import { DEFAULT_EXPIRY_DAYS, shareOptionsSchema } from '#shared/share-schemas.js'
import { Banner } from '#views/components/banner.js'
import { Button } from '#views/components/button.js'
import { OfflineBanner } from '#views/components/offline-banner.js'
import { SectionLabel } from '#views/components/section-label.js'
import { VisitChecklist } from '#views/components/shares/visit-checklist.js'
import { useHorseMedia } from '#views/components/visits/use-horse-history.js'
import { describeFailure } from '#views/hooks/use-command.js'
import { PageLayout } from '#views/layouts/page-layout.js'

import { ShareOptions } from './share-options.js'
import { ShareVisitRow } from './share-visit-row.js'

const DEFAULT_OPTIONS = { recipientType: 'client', expiryDays: DEFAULT_EXPIRY_DAYS, includeNotes: false }

export function ShareForm ({ horse, visits, layoutProps, onCreated }) {
  const dispatch = useDispatch()
  const isOnline = useSelector(selectIsOnline)
  const horseMedia = useHorseMedia(horse.id)
  const [searchParams] = useSearchParams()
  const visitId = searchParams.get('visitId')
  const mediaId = searchParams.get('mediaId')
  const [selection, setSelection] = useState(() => createSelection({ horse, visits, visitId, mediaId }))
  const [expandedVisitId, setExpandedVisitId] = useState(mediaId && visitId)
  const [errorMessage, setErrorMessage] = useState(null)
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(shareOptionsSchema), defaultValues: DEFAULT_OPTIONS
  })

  async function createLink (options) {
    setErrorMessage(null)
    try {
      onCreated(await dispatch(createShare({ horse, visits, selection, options })))
    } catch (error) {
      setErrorMessage(describeFailure(error, 'The link wasn’t made. Your ticks are kept, so try again.'))
    }
  }

  function changeSelection (nextSelection) {
    setSelection(nextSelection)
    setErrorMessage(null)
  }

  function getSoundWarning (otherVisits) {
    const visitIds = new Set(otherVisits.map(({ id }) => id))
    const videos = horseMedia.filter((media) => (
      mayHaveSound(media) && visitIds.has(media.visitId) &&
      isMediaChecked(getVisitSelection(selection, media.visitId), media)
    ))
    return videos.length > 0 && `${formatCount(videos.length, 'video')} may have sound`
  }

  const renderVisit = (visit, hasDivider) => (
    <ShareVisitRow
      visit={visit}
      visitSelection={getVisitSelection(selection, visit.id)}
      isFormerOwner={isFormerOwnerVisit(visit, horse)}
      isExpanded={visit.id === expandedVisitId}
      hasDivider={hasDivider}
      onToggleExpanded={() => setExpandedVisitId(visit.id === expandedVisitId ? null : visit.id)}
      onCheckVisit={(isChecked) => changeSelection(setVisitChecked(selection, visit.id, isChecked))}
      onCheckMedia={(media, isChecked) => changeSelection(setMediaChecked(selection, media, isChecked))}
    />
  )

  const banner = isOnline && errorMessage
    ? <Banner tone='error' onDismiss={() => setErrorMessage(null)}>{errorMessage}</Banner>
    : <OfflineBanner>No signal. You can create the link when it’s back, and your ticks are kept.</OfflineBanner>

  return (
    <PageLayout
      {...layoutProps}
      banner={banner}
      footer={<Button label='Create link' icon={Link} isDisabled={!isOnline} onPress={handleSubmit(createLink)} />}
    >
      <SectionLabel
        label='What to share'
        detail={formatCount(listSelectedVisits(selection, visits).length, 'visit')}
        style={styles.firstLabel}
      />
      <VisitChecklist
        visits={visits}
        firstVisitId={visitId}
        isChecked={(visit) => getCheckedState(getVisitSelection(selection, visit.id))}
        renderVisit={renderVisit}
        getWarning={getSoundWarning}
        onCheckAll={() => changeSelection(buildFullSelection(visits))}
        onUncheckAll={() => changeSelection({})}
      />
      <ShareOptions control={control} />
    </PageLayout>
  )
}

const styles = StyleSheet.create({
  firstLabel: { marginTop: 0, marginBottom: 0 }
})
