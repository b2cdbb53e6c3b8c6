import { useState } from 'react'
import { useNavigate } from 'react-router-native'

import { importClients } from '#core/import/commands.js'
import { formatCount } from '#shared/format-count.js'
import { Button } from '#views/components/button.js'
import { PageList } from '#views/components/page-list.js'
import { Text } from '#views/components/text.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useToast } from '#views/hooks/use-toast.js'
import { PageLayout } from '#views/layouts/page-layout.js'
import { PATHS } from '#views/paths.js'

import { AdditionRow } from './addition-row.js'
import { ColumnsSheet } from './columns-sheet.js'
import { PreviewHeader } from './preview-header.js'
import { RowErrorsSheet } from './row-errors-sheet.js'
import { useImportPlan } from './use-import-plan.js'

function describeAdditions (additions) {
  const clientCount = additions.filter(({ storedClient }) => storedClient === null).length
  const horseCount = additions.reduce((count, { horses }) => count + horses.length, 0)
  return [clientCount > 0 && formatCount(clientCount, 'client'), horseCount > 0 && formatCount(horseCount, 'horse')]
    .filter(Boolean)
    .join(' and ')
}

function PreviewFooter ({ plan, onConfirm, onChooseAnother }) {
  if (plan.additions.length === 0) return <Button label='Choose another file' onPress={onChooseAnother} />

  const hasOpenQuestion = plan.dateQuestion !== null && plan.dateOrder === null
  const summary = describeAdditions(plan.checkedAdditions) || 'Tick at least one client'
  return (
    <>
      <Text variant='mono' color='textSecondary'>{hasOpenQuestion ? 'Answer the date question first' : summary}</Text>
      <Button
        label='Add to Clinch'
        isDisabled={hasOpenQuestion || plan.checkedAdditions.length === 0}
        onPress={onConfirm}
      />
    </>
  )
}

export function ImportPreview ({ fileName, source, onChooseAnother }) {
  const plan = useImportPlan(source)
  const runCommand = useCommand()
  const showToast = useToast()
  const navigate = useNavigate()
  const [openSheet, setOpenSheet] = useState(null)
  const rowName = source.format === 'vcard' ? 'contact' : 'row'

  async function confirmImport () {
    const { isDone } = await runCommand(importClients(plan.checkedAdditions))
    if (!isDone) return
    navigate(PATHS.clients)
    showToast({ message: `Added ${describeAdditions(plan.checkedAdditions)}.` })
  }

  return (
    <PageLayout
      title='Check the list'
      subtitle={fileName}
      isScrollable={false}
      footer={<PreviewFooter plan={plan} onConfirm={confirmImport} onChooseAnother={onChooseAnother} />}
    >
      <PageList
        data={plan.additions}
        keyExtractor={(addition) => String(addition.rowNumber)}
        ListHeaderComponent={<PreviewHeader plan={plan} rowName={rowName} onOpenSheet={setOpenSheet} />}
        renderItem={({ item }) => (
          <AdditionRow
            addition={item}
            isChecked={plan.isChecked(item)}
            onChange={(isChecked) => plan.setChecked([item], isChecked)}
          />
        )}
      />
      {openSheet === 'errors' && (
        <RowErrorsSheet errors={plan.errors} rowName={rowName} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'columns' && (
        <ColumnsSheet
          columns={plan.columns}
          rows={source.rows}
          onChange={(index, meaning) => plan.setColumnMeaning(index, meaning)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </PageLayout>
  )
}
