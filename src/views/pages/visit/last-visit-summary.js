import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet } from 'react-native'
import { useNavigate } from 'react-router-native'

import { listVisitConditions } from '#shared/hooves.js'
import { formatCalendarDate, getVisitDate } from '#shared/local-time.js'
import { describeCondition, describeSoundness, describeWork, joinParts } from '#shared/visit-text.js'
import { MIN_TOUCH_SIZE, SPACING } from '#styles/spacing.js'
import { Icon } from '#views/components/icon.js'
import { Text } from '#views/components/text.js'
import { Touchable } from '#views/components/touchable.js'
import { buildVisitPath } from '#views/components/visits/visit-paths.js'

// What the last visit found. Its work is in the Work heading, except for a lost shoe, which is never repeated.
export function LastVisitSummary ({ lastVisit }) {
  const navigate = useNavigate()
  const summary = joinParts([
    lastVisit.workType === 'lostShoe' && describeWork(lastVisit),
    ...listVisitConditions(lastVisit).map(describeCondition),
    lastVisit.notes.trim().replace(/\s+/g, ' '),
    describeSoundness(lastVisit)
  ])
  if (summary === null) return null

  const openLastVisit = () => navigate(buildVisitPath(lastVisit))

  return (
    <Touchable accessibilityHint='Opens the last visit' onPress={openLastVisit} style={styles.row}>
      <Text variant='detail' color='textSecondary' numberOfLines={2} style={styles.text}>
        <Text variant='detailStrong'>{formatCalendarDate(getVisitDate(lastVisit), 'd MMM')}:</Text> {summary}
      </Text>
      <Icon icon={ChevronRight} size={20} color='textSecondary' />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.md
  },
  text: { flex: 1 }
})
