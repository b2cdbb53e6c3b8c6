import { useMemo } from 'react'
import { StyleSheet } from 'react-native'

import { groupByDaysLeft } from '#core/deletion/deleted-items.js'
import { formatCount } from '#shared/format-count.js'
import { PAGE_PADDING } from '#styles/spacing.js'
import { PageList } from '#views/components/page-list.js'
import { SectionLabel } from '#views/components/section-label.js'
import { SkeletonRows } from '#views/components/skeleton-rows.js'
import { Text } from '#views/components/text.js'
import { useNow } from '#views/hooks/use-now.js'

import { DeletedItemRow } from './deleted-item-row.js'

const WARNING_DAY_COUNT = 3

function buildRows (items, now) {
  return groupByDaysLeft(items, now).flatMap((group) => [
    { type: 'label', key: `days-${group.dayCount}`, group },
    ...group.items.map((item, index) => (
      { type: item.collection, key: item.record.id, item, hasDivider: index < group.items.length - 1 }
    ))
  ])
}

function DaysLeftLabel ({ dayCount, items }) {
  return (
    <SectionLabel
      label={dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`}
      detail={items.length}
      color={dayCount <= WARNING_DAY_COUNT ? 'warning' : 'textMuted'}
      isAboveRows
    />
  )
}

// items is null while loading.
export function DeletedList ({ items, onRestore }) {
  const now = useNow()
  const rows = useMemo(() => buildRows(items ?? [], now), [items, now])

  function renderRow ({ item: row }) {
    if (row.type === 'label') return <DaysLeftLabel {...row.group} />
    return <DeletedItemRow item={row.item} hasDivider={row.hasDivider} onRestore={onRestore} />
  }

  return (
    <PageList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ListHeaderComponent={(
        <Text color='textSecondary' style={styles.introduction}>
          What you delete is kept for 30 days, then removed for good.
        </Text>
      )}
      ListEmptyComponent={SkeletonRows}
    />
  )
}

const styles = StyleSheet.create({
  introduction: { marginTop: PAGE_PADDING }
})
