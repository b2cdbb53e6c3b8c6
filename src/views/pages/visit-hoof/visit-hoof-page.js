import { Keyboard } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate, useParams } from 'react-router-native'

import { toggleHoofCondition } from '#core/conditions/visit-conditions.js'
import { findLastVisit } from '#core/visits/last-visit.js'
import { selectHorseTimeline } from '#core/visits/selectors.js'
import { getHoof } from '#shared/hooves.js'
import { HOOF_LABELS, HOOF_POSITIONS } from '#shared/vocabulary.js'
import { Button } from '#views/components/button.js'
import { useIsOwnRecord } from '#views/components/media/use-is-own-record.js'
import { SectionLabel } from '#views/components/section-label.js'
import { ConditionChips } from '#views/components/visits/condition-chips.js'
import { HoofSwitcher } from '#views/components/visits/hoof-switcher.js'
import { useEditVisit } from '#views/components/visits/use-edit-visit.js'
import { buildVisitPath } from '#views/components/visits/visit-paths.js'
import { VisitRoute } from '#views/components/visits/visit-route.js'
import { useGoBack } from '#views/hooks/use-go-back.js'
import { useLeaveGuard } from '#views/hooks/use-leave-guard.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { MissingRecordPage } from '#views/pages/missing-record/missing-record-page.js'
import { PATHS } from '#views/paths.js'

import { MeasurementsSection } from './measurements-section.js'
import { ShoeSection } from './shoe-section.js'
import { useMeasurementFields } from './use-measurement-fields.js'

export function VisitHoofPage () {
  return <VisitRoute Page={HoofRoute} />
}

function HoofRoute ({ visit, horse }) {
  const { hoofPosition } = useParams()
  const isOwnVisit = useIsOwnRecord(visit)
  if (!isOwnVisit || !HOOF_POSITIONS.includes(hoofPosition)) return <MissingRecordPage />
  return <HoofEditor key={hoofPosition} visit={visit} horse={horse} hoofPosition={hoofPosition} />
}

// Every change is saved as it is made.
function HoofEditor ({ visit, horse, hoofPosition }) {
  const navigate = useNavigate()
  const goBack = useGoBack()
  const saveChanges = useEditVisit(visit)
  const horseVisits = useSelector((state) => selectHorseTimeline(state, visit.horseId))
  const fields = useMeasurementFields(visit, hoofPosition)
  const unsavedFields = Object.values(fields).filter((field) => field.hasUnsavedText)
  const hasUnsavedText = unsavedFields.length > 0
  const { conditionIds } = getHoof(visit, hoofPosition)
  useLeaveGuard(hasUnsavedText, {
    title: 'Discard this measurement?', onDiscard: () => unsavedFields.forEach((field) => field.discardDraft())
  })

  // Dismissing the keyboard reveals the error of a measurement that keeps the farrier on this hoof.
  function switchHoof (nextPosition) {
    Keyboard.dismiss()
    if (hasUnsavedText) return
    navigate(buildVisitPath(visit, PATHS.visitHoof, { hoofPosition: nextPosition }), { replace: true })
  }

  return (
    <PageLayout
      title={HOOF_LABELS[hoofPosition]}
      subtitle={horse.name}
      footer={<Button label='Done' onPress={goBack} />}
    >
      <HoofSwitcher hoofPosition={hoofPosition} onChange={switchHoof} />
      <MeasurementsSection visit={visit} horseVisits={horseVisits} hoofPosition={hoofPosition} fields={fields} />
      <ShoeSection visit={visit} hoofPosition={hoofPosition} />
      <SectionLabel label='Symptoms' />
      <ConditionChips
        visit={visit}
        lastVisit={findLastVisit(horseVisits, visit)}
        getChipProps={({ id }) => ({ isSelected: conditionIds.includes(id) })}
        onPress={(condition) => saveChanges((stored) => toggleHoofCondition(stored, condition, hoofPosition))}
      />
    </PageLayout>
  )
}
