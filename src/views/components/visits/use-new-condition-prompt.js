import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { createCondition } from '#core/conditions/commands.js'
import { buildConditionLabelSchema } from '#core/conditions/condition-options.js'
import { selectConditionOptions } from '#core/conditions/selectors.js'
import { useCommand } from '#views/hooks/use-command.js'

import { useTextPrompt } from './use-text-prompt.js'

// Returns the props of a Sheet that adds one of the farrier's own conditions.
export function useNewConditionPrompt ({ onClose, onCreated }) {
  const runCommand = useCommand()
  const options = useSelector(selectConditionOptions)
  const schema = useMemo(() => buildConditionLabelSchema(options), [options])

  async function addCondition (label) {
    const outcome = await runCommand(createCondition(label))
    if (outcome.isDone) onCreated?.(outcome.result)
    return outcome
  }

  return useTextPrompt({
    title: 'Add a condition', label: 'Name', submitLabel: 'Add', schema, onSubmit: addCondition, onClose
  })
}
