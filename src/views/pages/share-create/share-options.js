// Who a link is for, how long it works and whether it holds notes: the fields of shareOptionsSchema.

import { useState } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUser } from '#core/auth/selectors.js'
import { formatCount } from '#shared/format-count.js'
import { addCalendarDays, formatCalendarDate } from '#shared/local-time.js'
import { EXPIRY_DAYS_RANGE, RECIPIENT_LABELS, shareOptionsSchema } from '#shared/share-schemas.js'
import { SPACING } from '#styles/spacing.js'
import { FormTextField } from '#views/components/form-text-field.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Segmented } from '#views/components/segmented.js'
import { Switch } from '#views/components/switch.js'
import { Text } from '#views/components/text.js'
import { useToday } from '#views/hooks/use-today.js'

const EXPIRY_PRESET_DAYS = [7, 14, 30, 90]

function RecipientField ({ control }) {
  const { value: recipientType, onChange } = useController({ control, name: 'recipientType' }).field
  const { teamId } = useSelector(selectUser)
  const options = Object.entries(RECIPIENT_LABELS)
    .filter(([value]) => value !== 'team' || teamId)
    .map(([value, label]) => ({ value, label }))

  return (
    <>
      <SectionLabel label='Who it is for' />
      <Segmented label='Who it is for' options={options} value={recipientType} onChange={onChange} />
      {recipientType === 'team' && (
        <Text variant='detail' color='textSecondary' style={styles.supplement}>
          Only current members can open it, with a code sent to their email.
        </Text>
      )}
    </>
  )
}

function ExpiryField ({ control }) {
  const { field } = useController({ control, name: 'expiryDays' })
  const [isCustom, setIsCustom] = useState(false)
  const today = useToday()
  const { data: expiryDays } = shareOptionsSchema.shape.expiryDays.safeParse(field.value)
  const selectedValue = isCustom ? 'other' : field.value
  const presetOptions = EXPIRY_PRESET_DAYS.map((value) => ({
    value,
    label: value === selectedValue ? formatCount(value, 'day') : String(value),
    'aria-label': formatCount(value, 'day'),
    isWide: value === selectedValue
  }))

  function chooseExpiry (value) {
    setIsCustom(value === 'other')
    if (value !== 'other') field.onChange(value)
  }

  return (
    <>
      <SectionLabel
        label='Link works for'
        detail={expiryDays && `Until ${formatCalendarDate(addCalendarDays(today, expiryDays), 'd MMM')}`}
      />
      <Segmented
        label='Link works for'
        options={[...presetOptions, { value: 'other', label: 'Other' }]}
        value={selectedValue}
        onChange={chooseExpiry}
      />
      {isCustom && (
        <FormTextField
          control={control}
          name='expiryDays'
          label='Number of days'
          isLabelHidden
          suffix='days'
          hint={`From ${EXPIRY_DAYS_RANGE.min} to ${EXPIRY_DAYS_RANGE.max} days.`}
          inputMode='numeric'
          autoFocus
          selectTextOnFocus
          style={styles.supplement}
        />
      )}
    </>
  )
}

export function ShareOptions ({ control }) {
  const { value: includeNotes, onChange } = useController({ control, name: 'includeNotes' }).field

  return (
    <>
      <RecipientField control={control} />
      <ExpiryField control={control} />
      <Switch
        label='Include notes'
        description={includeNotes
          ? 'On: they’ll see notes, transcripts and edit history'
          : 'Off: they won’t see your notes'}
        value={includeNotes}
        onChange={onChange}
        style={styles.supplement}
      />
    </>
  )
}

const styles = StyleSheet.create({
  supplement: { marginTop: SPACING.sm }
})
