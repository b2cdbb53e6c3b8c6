import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'

import { Skeleton } from './skeleton.js'

export function SkeletonRows ({ rowCount = 4, style }) {
  return (
    <View accessible role='progressbar' aria-label='Loading' style={style}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} />
          <View style={styles.lines}>
            <Skeleton width='45%' />
            <Skeleton width='70%' height={12} />
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm }
})
