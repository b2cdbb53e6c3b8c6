import { useState } from 'react'

import { COLUMN_MEANING_LABELS } from '#core/import/columns.js'
import { Chip } from '#views/components/chip.js'
import { ChipGroup } from '#views/components/chip-group.js'
import { ListRow } from '#views/components/list-row.js'
import { Sheet } from '#views/components/sheet.js'

const MEANING_OPTIONS = [[null, 'Not used'], ...Object.entries(COLUMN_MEANING_LABELS)]

// Contact exports have dozens of empty columns, which are not worth listing.
function listFilledColumns (columns, rows) {
  return columns
    .map((column, index) => ({
      ...column,
      index,
      title: column.heading || `Column ${index + 1}`,
      example: rows.find(({ cells }) => cells[index])?.cells[index]
    }))
    .filter(({ example }) => example !== undefined)
}

export function ColumnsSheet ({ columns, rows, onChange, onClose }) {
  const [editedColumn, setEditedColumn] = useState(null)

  function chooseMeaning (meaning) {
    onChange(editedColumn.index, meaning)
    setEditedColumn(null)
  }

  if (editedColumn !== null) {
    return (
      <Sheet isOpen title={`What is in “${editedColumn.title}”?`} onClose={onClose}>
        <ChipGroup>
          {MEANING_OPTIONS.map(([meaning, label]) => (
            <Chip
              key={label}
              label={label}
              isSelected={meaning === editedColumn.meaning}
              onPress={() => chooseMeaning(meaning)}
            />
          ))}
        </ChipGroup>
      </Sheet>
    )
  }

  return (
    <Sheet isOpen title='Columns' onClose={onClose}>
      {listFilledColumns(columns, rows).map((column) => (
        <ListRow
          key={column.index}
          title={column.title}
          subtitle={column.example}
          detail={COLUMN_MEANING_LABELS[column.meaning] ?? 'Not used'}
          detailColor={column.meaning === null ? 'textSecondary' : 'text'}
          hasChevron
          onPress={() => setEditedColumn(column)}
        />
      ))}
    </Sheet>
  )
}
