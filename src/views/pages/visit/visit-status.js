import { StyleSheet, View } from 'react-native'

import { getVisitStatus, isVisitClosedAutomatically, isVisitEditedLater } from '#shared/visit-status.js'
import { describeLateWriteUp, describeStoredTimes } from '#shared/visit-text.js'
import { SPACING } from '#styles/spacing.js'
import { Tag } from '#views/components/tag.js'
import { TagList } from '#views/components/tag-list.js'
import { Text } from '#views/components/text.js'

import { useLiveVisit } from './live-visit.js'

// When the visit was recorded, and whether it changed afterwards. An open visit has its start time in the header.
export function VisitStatus ({ visit, now }) {
  const isEditedLater = useLiveVisit(visit, isVisitEditedLater)
  const isClosed = getVisitStatus(visit, now) === 'closed'
  const lateWriteUp = describeLateWriteUp(visit)
  if (!isClosed && !lateWriteUp) return null

  return (
    <View style={styles.status}>
      {lateWriteUp !== null && <Text variant='mono' color='textSecondary'>{lateWriteUp}</Text>}
      {isClosed && (
        <TagList>
          <Tag variant='filled' label={describeStoredTimes(visit)} />
          {isVisitClosedAutomatically(visit, now) && <Tag variant='filled' label='Closed automatically' />}
          {isEditedLater && <Tag variant='filled' label='Edited later' />}
        </TagList>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  status: { gap: SPACING.sm, marginTop: SPACING.lg }
})
