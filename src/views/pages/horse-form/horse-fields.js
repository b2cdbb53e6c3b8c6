import { Controller } from 'react-hook-form'
import { useSelector } from 'react-redux'

import { selectHorseSummaries } from '#core/records/selectors.js'
import { DateField } from '#views/components/date-field.js'
import { Field } from '#views/components/field.js'
import { FormTextField, NAME_INPUT_PROPS } from '#views/components/form-text-field.js'
import { TagInput } from '#views/components/tag-input.js'
import { useToday } from '#views/hooks/use-today.js'

import { ClientPicker } from './client-picker.js'

const NEW_OWNER_HINT = 'Earlier visits stay with the horse, and start unticked when you share or export.'

// horse is undefined for a new horse.
export function HorseFields ({ horse, control, getNextFieldProps }) {
  const today = useToday()
  const hasCycleVisit = useSelector((state) => Boolean(selectHorseSummaries(state)[horse?.id]?.lastCycleDate))

  return (
    <>
      <FormTextField control={control} name='name' label='Name' {...NAME_INPUT_PROPS} {...getNextFieldProps('breed')} />
      <Controller
        control={control}
        name='clientId'
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <ClientPicker
            ref={ref}
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
            hint={horse && value !== horse.clientId ? NEW_OWNER_HINT : null}
          />
        )}
      />
      <FormTextField control={control} name='breed' label='Breed' {...NAME_INPUT_PROPS} {...getNextFieldProps('age')} />
      <FormTextField control={control} name='age' label='Age' suffix='years' inputMode='numeric' />
      <FormTextField control={control} name='colour' label='Colour' {...getNextFieldProps('shoeingType')} />
      <FormTextField control={control} name='shoeingType' label='Shoeing type' placeholder='Full set, barefoot…' />
      <FormTextField
        control={control}
        name='cycleWeeks'
        label='Due every'
        suffix='weeks'
        inputMode='numeric'
        selectTextOnFocus
      />
      {!hasCycleVisit && (
        <Controller
          control={control}
          name='lastShodOn'
          render={({ field: { value, onChange } }) => (
            <DateField
              label='Last shod'
              value={value}
              onChange={onChange}
              maxDate={today}
              isClearable
              hint='Sets the due date until you record a visit.'
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name='handlingNotes'
        label='Handling notes'
        placeholder='Anything to know before you pick up a foot'
        hint='Shown on every visit, never on a link or PDF.'
        multiline
      />
      <Controller
        control={control}
        name='tags'
        render={({ field: { value, onChange } }) => (
          <Field label='Tags'><TagInput tags={value} onChange={onChange} /></Field>
        )}
      />
    </>
  )
}
