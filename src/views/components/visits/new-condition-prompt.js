import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { createCondition } from '#core/conditions/commands.js'
import { buildConditionLabelSchema } from '#core/conditions/condition-options.js'
import { selectConditionOptions } from '#core/conditions/selectors.js'
import { useCommand } from '#views/hooks/use-command.js'

import { TextPrompt } from './text-prompt.js'

export function NewConditionPrompt ({ isOpen, onClose, onCreated }) {
  const runCommand = useCommand()
  const options = useSelector(selectConditionOptions)
  const schema = useMemo(() => buildConditionLabelSchema(options), [options])

  async function addCondition (label) {
    const outcome = await runCommand(createCondition(label))
    if (outcome.isDone) onCreated?.(outcome.result)
    return outcome
  }

  return (
    <TextPrompt
      isOpen={isOpen}
      onClose={onClose}
      title='Add a condition'
      label='Name'
      submitLabel='Add'
      schema={schema}
      onSubmit={addCondition}
    />
  )
}
