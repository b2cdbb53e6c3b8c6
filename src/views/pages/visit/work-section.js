import Repeat2 from 'lucide-react-native/icons/repeat-2'
import { useState } from 'react'

import { getRepeatableFields, hasSameWork } from '#core/visits/last-visit.js'
import { formatCalendarDate, getVisitDate } from '#shared/local-time.js'
import { describeWork } from '#shared/visit-text.js'
import { WORK_TYPE_LABELS } from '#shared/vocabulary.js'
import { Chip } from '#views/components/chip.js'
import { ChipGroup } from '#views/components/chip-group.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Sheet } from '#views/components/sheet.js'
import { useEditVisit } from '#views/components/visits/use-edit-visit.js'

const COMMON_WORK_TYPES = ['trim', 'fronts', 'fullSet']

function describeRepeatableVisit (visit) {
  return `Last: ${describeWork(visit) ?? 'Shoes'}, ${formatCalendarDate(getVisitDate(visit), 'd MMM')}`
}

function listQuickWorkTypes (workType, canRepeat) {
  if (canRepeat) return [workType ?? COMMON_WORK_TYPES[0]]
  return workType === null || COMMON_WORK_TYPES.includes(workType) ? COMMON_WORK_TYPES : [workType]
}

// repeatableVisit is what "Same as last time" copies from, if anything.
export function WorkSection ({ visit, isOpen, repeatableVisit }) {
  const saveChanges = useEditVisit(visit)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const canRepeat = repeatableVisit !== undefined && (isOpen || visit.workType === null)
  const isRepeated = canRepeat && hasSameWork(visit, repeatableVisit)

  function toggleRepeat () {
    const fields = getRepeatableFields(repeatableVisit)
    saveChanges(isRepeated ? Object.fromEntries(Object.keys(fields).map((field) => [field, null])) : fields)
  }

  function toggleWorkType (workType) {
    setIsSheetOpen(false)
    saveChanges({ workType: workType === visit.workType ? null : workType })
  }

  const renderChip = (workType) => (
    <Chip
      key={workType}
      label={WORK_TYPE_LABELS[workType]}
      isSelected={workType === visit.workType}
      onPress={() => toggleWorkType(workType)}
    />
  )

  return (
    <>
      <SectionLabel label='Work' detail={canRepeat && describeRepeatableVisit(repeatableVisit)} />
      <ChipGroup>
        {canRepeat && <Chip label='Same as last time' icon={Repeat2} isSelected={isRepeated} onPress={toggleRepeat} />}
        {listQuickWorkTypes(visit.workType, canRepeat).map(renderChip)}
        <Chip label='More…' aria-label='More work' onPress={() => setIsSheetOpen(true)} />
      </ChipGroup>
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title='Work done'>
        <ChipGroup>{Object.keys(WORK_TYPE_LABELS).map(renderChip)}</ChipGroup>
      </Sheet>
    </>
  )
}
