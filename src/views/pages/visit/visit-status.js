import { StyleSheet, View } from 'react-native'

import { getVisitStatus, isVisitEditedLater } from '#shared/visit-status.js'
import { describeLateWriteUp, describeVisitTimes } from '#shared/visit-text.js'
import { SPACING } from '#styles/spacing.js'
import { Tag } from '#views/components/tag.js'
import { Text } from '#views/components/text.js'

// When the visit was recorded, and whether it changed afterwards. An open visit has its start time in the header.
export function VisitStatus ({ visit, now }) {
  const isClosed = getVisitStatus(visit, now) === 'closed'
  const lateWriteUp = describeLateWriteUp(visit)
  if (!isClosed && !lateWriteUp) return null

  return (
    <View style={styles.status}>
      {isClosed && (
        <View style={styles.times}>
          <Text variant='mono' color='textSecondary'>{describeVisitTimes(visit, now)}</Text>
          {isVisitEditedLater(visit) && <Tag variant='filled' label='Edited later' />}
        </View>
      )}
      {Boolean(lateWriteUp) && <Text variant='mono' color='textSecondary'>{lateWriteUp}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  status: { gap: SPACING.xs, marginTop: SPACING.md },
  times: {
    minHeight: SPACING.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs
  }
})
