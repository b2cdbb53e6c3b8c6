import Columns3 from 'lucide-react-native/icons/columns-3'
import FileCheck from 'lucide-react-native/icons/file-check'
import { StyleSheet, View } from 'react-native'

import { formatCount } from '#shared/format-count.js'
import { formatCalendarDate } from '#shared/local-time.js'
import { SPACING } from '#styles/spacing.js'
import { Banner } from '#views/components/banner.js'
import { Checkbox } from '#views/components/checkbox.js'
import { EmptyState } from '#views/components/empty-state.js'
import { ListRow } from '#views/components/list-row.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Segmented } from '#views/components/segmented.js'
import { Text } from '#views/components/text.js'

function DateQuestion ({ question, value, onChange }) {
  const options = ['dayFirst', 'monthFirst']
    .map((order) => ({ value: order, label: formatCalendarDate(question[order]) }))

  return (
    <>
      <SectionLabel label='Which date is this?' color={value === null ? 'accent' : undefined} />
      <Text color='textSecondary' style={styles.question}>
        {`Row ${question.rowNumber} says ${question.text}. Other dates like it will be read the same way.`}
      </Text>
      <Segmented label='Which date is this?' options={options} value={value} onChange={onChange} />
    </>
  )
}

function OwnerQuestion ({ plan: { ownerQuestion, usesOwnerAbove, setUsesOwnerAbove } }) {
  const { rowNumber, horseName, clientName } = ownerQuestion

  return (
    <>
      <SectionLabel label='Horses with no owner' />
      <Checkbox isChecked={usesOwnerAbove} onChange={setUsesOwnerAbove}>
        <View style={styles.answer}>
          <Text variant='name'>Use the owner in the row above</Text>
          <Text variant='detail' color='textSecondary'>
            {`In row ${rowNumber}, ${horseName} belongs to ${clientName}, and so on down the list.`}
          </Text>
        </View>
      </Checkbox>
    </>
  )
}

function CheckAll ({ plan: { additions, checkedAdditions, setChecked } }) {
  const checkedState = checkedAdditions.length === additions.length || (checkedAdditions.length > 0 && 'mixed')

  return (
    <>
      <SectionLabel label='To add' detail={`${checkedAdditions.length} of ${additions.length}`} />
      <Checkbox label='Everyone' isChecked={checkedState} onChange={(isChecked) => setChecked(additions, isChecked)}>
        <Text variant='mono'>Everyone</Text>
      </Checkbox>
    </>
  )
}

export function PreviewHeader ({ plan, rowName, onOpenSheet }) {
  const { columns, errors, additions, unchangedClientCount, dateQuestion, dateOrder, setDateOrder } = plan

  return (
    <View>
      {errors.length > 0 && (
        <Banner isInset actionLabel='See why' onAction={() => onOpenSheet('errors')} style={styles.banner}>
          {`${formatCount(errors.length, rowName)} can’t be used.`}
        </Banner>
      )}
      {unchangedClientCount > 0 && (
        <Banner isInset tone='info' style={styles.banner}>
          {`You already have ${formatCount(unchangedClientCount, 'client')} from this file.`}
        </Banner>
      )}
      {columns !== null && (
        <ListRow
          icon={Columns3}
          title='Columns'
          subtitle={`${columns.filter(({ meaning }) => meaning !== null).length} of ${columns.length} in use`}
          hasChevron
          hasDivider={false}
          onPress={() => onOpenSheet('columns')}
        />
      )}
      {plan.ownerQuestion !== null && <OwnerQuestion plan={plan} />}
      {dateQuestion !== null && additions.length > 0 && (
        <DateQuestion question={dateQuestion} value={dateOrder} onChange={setDateOrder} />
      )}
      {additions.length > 0 && <CheckAll plan={plan} />}
      {additions.length === 0 && (
        <EmptyState icon={FileCheck} title='Nothing new to add' message='Check that this is the right file.' />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.lg },
  question: { marginBottom: SPACING.md },
  answer: { flex: 1 }
})
