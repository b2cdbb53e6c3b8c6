import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate, useParams } from 'react-router-native'

import { listHoofPhotos, listHoofVisits } from '#core/hooves/hoof-history.js'
import { selectHorseById } from '#core/records/selectors.js'
import { selectHorseTimeline, selectIsHorseMediaLoaded } from '#core/visits/selectors.js'
import { HOOF_LABELS, HOOF_POSITIONS } from '#shared/vocabulary.js'
import { PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { EmptyState } from '#views/components/empty-state.js'
import { PageList } from '#views/components/page-list.js'
import { SectionLabel } from '#views/components/section-label.js'
import { SkeletonRows } from '#views/components/skeleton-rows.js'
import { HoofSwitcher } from '#views/components/visits/hoof-switcher.js'
import { buildTimelineItems } from '#views/components/visits/timeline-items.js'
import { useHorseMedia, useIsHorseLoaded } from '#views/components/visits/use-horse-history.js'
import { useStartVisit } from '#views/components/visits/use-start-visit.js'
import { useTopPageSelector } from '#views/hooks/use-top-page-selector.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { MissingRecordPage } from '#views/pages/missing-record/missing-record-page.js'
import { buildPath, PATHS } from '#views/paths.js'

import { HoofVisitRow } from './hoof-visit-row.js'
import { MeasurementCharts } from './measurement-charts.js'
import { PhotoComparison } from './photo-comparison.js'

export function HoofHistoryPage () {
  const navigate = useNavigate()
  const { horseId, hoofPosition } = useParams()
  const horse = useSelector((state) => selectHorseById(state, horseId))
  if (!horse || !HOOF_POSITIONS.includes(hoofPosition)) return <MissingRecordPage recordName='horse' />

  function switchHoof (nextPosition) {
    navigate(buildPath(PATHS.hoofHistory, { horseId, hoofPosition: nextPosition }), { replace: true })
  }

  return (
    <PageLayout title={HOOF_LABELS[hoofPosition]} subtitle={horse.name} isScrollable={false}>
      <View style={styles.padded}><HoofSwitcher hoofPosition={hoofPosition} onChange={switchHoof} /></View>
      <HoofHistory key={hoofPosition} horse={horse} hoofPosition={hoofPosition} />
    </PageLayout>
  )
}

function HoofHistory ({ horse, hoofPosition }) {
  const openVisit = useStartVisit()
  const areVisitsLoaded = useIsHorseLoaded(horse.id)
  const visits = useTopPageSelector((state) => selectHorseTimeline(state, horse.id))
  const horseMedia = useHorseMedia(horse.id)
  const isMediaLoaded = useSelector((state) => selectIsHorseMediaLoaded(state, horse.id))
  const photos = useMemo(() => listHoofPhotos(visits, horseMedia, hoofPosition), [hoofPosition, horseMedia, visits])
  const items = useMemo(() => buildTimelineItems(listHoofVisits(visits, hoofPosition)), [hoofPosition, visits])

  if (!areVisitsLoaded || !isMediaLoaded) return <SkeletonRows style={styles.padded} />
  if (photos.length === 0 && items.length === 0) {
    return (
      <EmptyState
        title='Nothing recorded yet'
        message={`On a visit, label a photo ${hoofPosition} or add this hoof’s shoe and measurements.`}
        actionLabel='Record a visit'
        onAction={() => openVisit(horse)}
      />
    )
  }

  function renderItem ({ item }) {
    return item.type === 'year'
      ? <SectionLabel isAboveRows label={`Visits · ${item.year}`} detail={item.visitCount} />
      : <HoofVisitRow visit={item.visit} hoofPosition={hoofPosition} hasDivider={!item.isLast} />
  }

  return (
    <PageList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={(
        <>
          {photos.length > 0 && <PhotoComparison photos={photos} />}
          <MeasurementCharts visits={visits} hoofPosition={hoofPosition} />
        </>
      )}
    />
  )
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: PAGE_PADDING, paddingTop: PAGE_PADDING, paddingBottom: SPACING.xs }
})
