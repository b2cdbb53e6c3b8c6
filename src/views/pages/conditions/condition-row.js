import Pencil from 'lucide-react-native/icons/pencil'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { deleteCondition, renameCondition, restoreCondition } from '#core/conditions/commands.js'
import { buildConditionLabelSchema } from '#core/conditions/condition-options.js'
import { selectConditionOptions } from '#core/conditions/selectors.js'
import { SPACING } from '#styles/spacing.js'
import { IconButton } from '#views/components/icon-button.js'
import { ListRow } from '#views/components/list-row.js'
import { Sheet } from '#views/components/sheet.js'
import { useTextPrompt } from '#views/components/visits/use-text-prompt.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useToast } from '#views/hooks/use-toast.js'

export function ConditionRow ({ condition, hasDivider }) {
  const runCommand = useCommand()
  const showToast = useToast()
  const options = useSelector(selectConditionOptions)
  const [isRenaming, setIsRenaming] = useState(false)
  const { id, label } = condition

  const renamePrompt = useTextPrompt({
    title: 'Rename condition',
    label: 'Name',
    hint: 'Old visits keep the name they were recorded with.',
    submitLabel: 'Save',
    initialText: label,
    schema: buildConditionLabelSchema(options.filter((option) => option.id !== id)),
    onSubmit: (nextLabel) => runCommand(renameCondition(condition, nextLabel)),
    onClose: () => setIsRenaming(false)
  })

  async function removeCondition () {
    const { isDone } = await runCommand(deleteCondition(condition))
    if (!isDone) return
    const message = `${label} removed. Old visits keep it.`
    showToast({ message, actionLabel: 'Undo', onAction: () => runCommand(restoreCondition(condition)) })
  }

  const buttons = (
    <View style={styles.buttons}>
      <IconButton icon={Pencil} size={20} label={`Rename ${label}`} onPress={() => setIsRenaming(true)} />
      <IconButton icon={Trash2} size={20} label={`Remove ${label}`} onPress={removeCondition} />
    </View>
  )

  return (
    <>
      <ListRow title={label} trailing={buttons} hasDivider={hasDivider} />
      <Sheet isOpen={isRenaming} {...renamePrompt} />
    </>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -SPACING.md }
})
