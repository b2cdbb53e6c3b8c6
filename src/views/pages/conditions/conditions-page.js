import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { BUILT_IN_OPTIONS } from '#core/conditions/condition-options.js'
import { selectConditions } from '#core/records/selectors.js'
import { Button } from '#views/components/button.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Sheet } from '#views/components/sheet.js'
import { Tag } from '#views/components/tag.js'
import { TagList } from '#views/components/tag-list.js'
import { Text } from '#views/components/text.js'
import { useNewConditionPrompt } from '#views/components/visits/use-new-condition-prompt.js'
import { PageLayout } from '#views/layouts/page-layout.js'

import { ConditionRow } from './condition-row.js'

export function ConditionsPage () {
  const conditions = useSelector(selectConditions)
  const [isAdding, setIsAdding] = useState(false)
  const newConditionPrompt = useNewConditionPrompt({ onClose: () => setIsAdding(false) })
  const hasConditions = conditions.length > 0

  return (
    <PageLayout
      title='Conditions'
      footer={<Button label='Add condition' icon={Plus} onPress={() => setIsAdding(true)} />}
      contentStyle={{ paddingTop: 0 }}
    >
      <SectionLabel label='Your own' detail={hasConditions && conditions.length} isAboveRows={hasConditions} />
      {!hasConditions && (
        <Text color='textSecondary'>None yet. Add one, and it joins the symptoms you can tick on a visit.</Text>
      )}
      {conditions.map((condition, index) => (
        <ConditionRow key={condition.id} condition={condition} hasDivider={index < conditions.length - 1} />
      ))}
      <SectionLabel label='Built in' detail={BUILT_IN_OPTIONS.length} />
      <TagList>{BUILT_IN_OPTIONS.map(({ id, label }) => <Tag key={id} variant='filled' label={label} />)}</TagList>
      <Sheet isOpen={isAdding} {...newConditionPrompt} />
    </PageLayout>
  )
}
