import { useMemo, useState } from 'react'
import { useSelector } from 'react-redux'

import { parseSource } from '#core/import/parse-source.js'
import { planImport } from '#core/import/plan-import.js'
import { selectClients, selectHorses } from '#core/records/selectors.js'

// What the file would add under the farrier's corrections: column meanings, answers and unticked clients.
export function useImportPlan (source) {
  const storedClients = useSelector(selectClients)
  const storedHorses = useSelector(selectHorses)
  const [columns, setColumns] = useState(source.columns ?? null)
  const [dateOrder, setDateOrder] = useState(null)
  const [usesOwnerAbove, setUsesOwnerAbove] = useState(false)
  const [untickedRowNumbers, setUntickedRowNumbers] = useState(new Set())

  const { clients, errors, dateQuestion, ownerQuestion } = useMemo(
    () => parseSource({ ...source, columns }, { dateOrder, usesOwnerAbove }),
    [source, columns, dateOrder, usesOwnerAbove]
  )
  const { additions, unchangedClientCount } = useMemo(
    () => planImport(clients, { storedClients, storedHorses }),
    [clients, storedClients, storedHorses]
  )

  function setTicked (changedAdditions, isTicked) {
    const rowNumbers = new Set(untickedRowNumbers)
    for (const { rowNumber } of changedAdditions) {
      if (isTicked) rowNumbers.delete(rowNumber)
      else rowNumbers.add(rowNumber)
    }
    setUntickedRowNumbers(rowNumbers)
  }

  const isTicked = (addition) => !untickedRowNumbers.has(addition.rowNumber)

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
    tickedAdditions: additions.filter(isTicked),
    isTicked,
    setTicked
  }
}
