import { useMemo } from 'react'
import { StyleSheet } from 'react-native'

import { groupByDaysLeft } from '#core/deletion/deleted-items.js'
import { formatCount } from '#shared/format-count.js'
import { PAGE_PADDING } from '#styles/spacing.js'
import { SectionedList } from '#views/components/sectioned-list.js'
import { SkeletonRows } from '#views/components/skeleton-rows.js'
import { Text } from '#views/components/text.js'
import { useNow } from '#views/hooks/use-now.js'

import { DeletedItemRow } from './deleted-item-row.js'

const WARNING_DAY_COUNT = 3

function buildSection ({ dayCount, items }) {
  return {
    label: dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`,
    color: dayCount <= WARNING_DAY_COUNT ? 'warning' : 'textMuted',
    rows: items.map((item) => ({ id: item.record.id, item }))
  }
}

// items is null while loading.
export function DeletedList ({ items, onRestore }) {
  const now = useNow()
  const sections = useMemo(() => groupByDaysLeft(items ?? [], now).map(buildSection), [items, now])

  return (
    <SectionedList
      sections={sections}
      renderRow={({ row, hasDivider }) => (
        <DeletedItemRow item={row.item} hasDivider={hasDivider} onRestore={onRestore} />
      )}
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
