// Which visits an export draws on: one horse's, a date range's, or those with unsent work.

import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { getDateRangeError } from '#core/export/export-scope.js'
import { selectClientChoices, selectHorseChoices } from '#core/export/selectors.js'
import { selectFailedCount } from '#core/sync/selectors.js'
import { SPACING } from '#styles/spacing.js'
import { DateField } from '#views/components/date-field.js'
import { FieldError } from '#views/components/field-error.js'
import { Segmented } from '#views/components/segmented.js'
import { Text } from '#views/components/text.js'

import { ChoiceField } from './choice-field.js'

const SCOPE_OPTIONS = [{ value: 'horse', label: 'Horse' }, { value: 'range', label: 'Dates' }]
const UNSENT_OPTION = { value: 'unsent', label: 'Unsent' }

function HorseField ({ scope, onChange }) {
  return (
    <ChoiceField
      label='Horse'
      placeholder='Choose a horse'
      title='Which horse?'
      searchPlaceholder='Horse or client'
      choices={useSelector(selectHorseChoices)}
      value={scope.horseId}
      onChange={(horseId) => onChange({ horseId })}
    />
  )
}

function RangeFields ({ scope, onChange }) {
  const renderDate = (label, field) => (
    <DateField label={label} value={scope[field]} onChange={(day) => onChange({ [field]: day })} style={styles.date} />
  )

  return (
    <>
      <View style={styles.range}>
        <View style={styles.dates}>
          {renderDate('From', 'startDate')}
          {renderDate('To', 'endDate')}
        </View>
        <FieldError message={getDateRangeError(scope)} />
      </View>
      <ChoiceField
        label='Client'
        title='Whose records?'
        searchPlaceholder='Name or yard'
        choices={useSelector(selectClientChoices)}
        value={scope.clientId}
        onChange={(clientId) => onChange({ clientId })}
      />
    </>
  )
}

// onChange takes the fields of scope that changed. Unsent is offered when the server has refused work.
export function ScopeFields ({ scope, isUnsentOffered, onChange }) {
  const hasRefusedWork = useSelector(selectFailedCount) > 0
  const hasUnsentOption = isUnsentOffered || hasRefusedWork || scope.type === 'unsent'

  return (
    <View style={styles.fields}>
      <Segmented
        label='What to export'
        options={hasUnsentOption ? [...SCOPE_OPTIONS, UNSENT_OPTION] : SCOPE_OPTIONS}
        value={scope.type}
        onChange={(type) => onChange({ type })}
      />
      {scope.type === 'horse' && <HorseField scope={scope} onChange={onChange} />}
      {scope.type === 'range' && <RangeFields scope={scope} onChange={onChange} />}
      {scope.type === 'unsent' && (
        <Text variant='detail' color='textSecondary'>Visits with work that is on this phone and not backed up.</Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
  range: { gap: SPACING.sm },
  dates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.lg },
  date: { flexGrow: 1, flexBasis: 160 }
})
