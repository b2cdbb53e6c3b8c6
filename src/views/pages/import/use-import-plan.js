import { useMemo, useState } from 'react'
import { useSelector } from 'react-redux'

import { parseSource } from '#core/import/parse-source.js'
import { planImport } from '#core/import/plan-import.js'
import { selectClients, selectHorses } from '#core/records/selectors.js'

// What the file would add under the farrier's corrections: column meanings, answers and unchecked clients.
export function useImportPlan (source) {
  const storedClients = useSelector(selectClients)
  const storedHorses = useSelector(selectHorses)
  const [columns, setColumns] = useState(source.columns ?? null)
  const [dateOrder, setDateOrder] = useState(null)
  const [usesOwnerAbove, setUsesOwnerAbove] = useState(false)
  const [uncheckedRowNumbers, setUncheckedRowNumbers] = useState(new Set())

  const { clients, errors, dateQuestion, ownerQuestion } = useMemo(
    () => parseSource({ ...source, columns }, { dateOrder, usesOwnerAbove }),
    [source, columns, dateOrder, usesOwnerAbove]
  )
  const { additions, unchangedClientCount } = useMemo(
    () => planImport(clients, { storedClients, storedHorses }),
    [clients, storedClients, storedHorses]
  )

  function setChecked (changedAdditions, isChecked) {
    const rowNumbers = new Set(uncheckedRowNumbers)
    for (const { rowNumber } of changedAdditions) {
      if (isChecked) rowNumbers.delete(rowNumber)
      else rowNumbers.add(rowNumber)
    }
    setUncheckedRowNumbers(rowNumbers)
  }

  const isChecked = (addition) => !uncheckedRowNumbers.has(addition.rowNumber)

  return {
    columns,
    setColumnMeaning: (index, meaning) => setColumns(columns.with(index, { ...columns[index], meaning })),
    dateQuestion,
    dateOrder,
    setDateOrder,
    ownerQuestion,
    usesOwnerAbove,
    setUsesOwnerAbove,
    errors,
    additions,
    unchangedClientCount,
    checkedAdditions: additions.filter(isChecked),
    isChecked,
    setChecked
  }
}
