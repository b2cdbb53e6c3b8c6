import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { listQuickOptions } from '#core/conditions/condition-options.js'
import { selectConditionOptions } from '#core/conditions/selectors.js'
import { Button } from '#views/components/button.js'
import { Chip } from '#views/components/chip.js'
import { ChipGroup } from '#views/components/chip-group.js'
import { Sheet } from '#views/components/sheet.js'

import { useNewConditionPrompt } from './use-new-condition-prompt.js'

// The likely conditions as chips, with the rest in a sheet. getChipProps(option) returns { isSelected, label? }.
export function ConditionChips ({ visit, lastVisit, getChipProps, onPress }) {
  const options = useSelector(selectConditionOptions)
  const [openSheet, setOpenSheet] = useState(null)
  const closeSheet = () => setOpenSheet(null)
  const newConditionPrompt = useNewConditionPrompt({ onClose: closeSheet, onCreated: onPress })

  function chooseOption (option) {
    closeSheet()
    onPress(option)
  }

  const renderChip = (option) => (
    <Chip key={option.id} label={option.label} {...getChipProps(option)} onPress={() => chooseOption(option)} />
  )

  const getOptionsSheetProps = () => ({
    title: 'Symptoms',
    onClose: closeSheet,
    children: <ChipGroup>{options.map(renderChip)}</ChipGroup>,
    footer: <Button variant='secondary' icon={Plus} label='Add your own' onPress={() => setOpenSheet('new')} />
  })

  return (
    <>
      <ChipGroup>
        {listQuickOptions(options, visit, lastVisit).map(renderChip)}
        <Chip label='More…' aria-label='More symptoms' onPress={() => setOpenSheet('options')} />
      </ChipGroup>
      {/* One Sheet holds both steps: iOS cannot present a modal while it dismisses another. */}
      {openSheet !== null && <Sheet isOpen {...(openSheet === 'new' ? newConditionPrompt : getOptionsSheetProps())} />}
    </>
  )
}
