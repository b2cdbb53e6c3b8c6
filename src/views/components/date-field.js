import CalendarDays from 'lucide-react-native/icons/calendar-days'
import { useState } from 'react'

import { formatCalendarDate } from '#shared/local-time.js'

import { Button } from './button.js'
import { MonthGrid } from './month-grid.js'
import { SelectField } from './select-field.js'
import { Sheet } from './sheet.js'

// value is 'YYYY-MM-DD' or null.
export function DateField ({
  label, value, onChange, minDate, maxDate, placeholder = 'Choose a date', isClearable = false, ...fieldProps
}) {
  const [isOpen, setIsOpen] = useState(false)
  const canClear = isClearable && Boolean(value)

  function chooseDate (date) {
    setIsOpen(false)
    onChange(date)
  }

  return (
    <>
      <SelectField
        label={label}
        value={value && formatCalendarDate(value)}
        placeholder={placeholder}
        icon={CalendarDays}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        footer={canClear && <Button variant='secondary' label='Clear date' onPress={() => chooseDate(null)} />}
      >
        <MonthGrid value={value} onChange={chooseDate} minDate={minDate} maxDate={maxDate} />
      </Sheet>
    </>
  )
}
