import { PageList } from './page-list.js'
import { SectionLabel } from './section-label.js'

function flattenSection ({ label, color, rows }) {
  const rowItems = rows.map((row, index) => ({ key: row.id, row, hasDivider: index < rows.length - 1 }))
  return label && rows.length > 0 ? [{ key: label, label, color, rowCount: rows.length }, ...rowItems] : rowItems
}

// sections is [{ label?, color?, rows }], and each row has an id. A section without rows is left out.
// renderRow receives { row, hasDivider }.
export function SectionedList ({ sections, renderRow, ...listProps }) {
  function renderItem ({ item }) {
    if (item.row) return renderRow(item)
    return <SectionLabel label={item.label} color={item.color} detail={item.rowCount} isAboveRows />
  }

  return (
    <PageList
      data={sections.flatMap(flattenSection)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.row ? 'row' : 'label'}
      renderItem={renderItem}
      {...listProps}
    />
  )
}
