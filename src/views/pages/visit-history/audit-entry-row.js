import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { restoreOldValue, selectCanRestore } from '#core/visits/history.js'
import { AUDIT_TIME_PATTERN } from '#shared/audit-text.js'
import { formatVisitTime, joinParts } from '#shared/visit-text.js'
import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { Button } from '#views/components/button.js'
import { Text } from '#views/components/text.js'
import { useCommand } from '#views/hooks/use-command.js'
import { useToast } from '#views/hooks/use-toast.js'

// entry is an item of describeAuditEntries.
export function AuditEntryRow ({ entry, visit, isOwnVisit }) {
  const styles = useStyles()
  const runCommand = useCommand()
  const showToast = useToast()
  const canRestore = useSelector((state) => isOwnVisit && selectCanRestore(state, entry))
  const { fieldLabel, oldText, newText } = entry
  const isConflict = entry.reason === 'conflict'
  const hasOldText = oldText !== null || entry.field === 'deletedAt'

  async function restoreValue () {
    const { isDone } = await runCommand(restoreOldValue(entry))
    if (isDone) showToast({ message: 'Restored. The value it replaced is in this list.' })
  }

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <EntryHeading
          title={fieldLabel}
          subtitle={joinParts([formatVisitTime(visit, entry.at, AUDIT_TIME_PATTERN), entry.authorName])}
          style={styles.fill}
        />
        {canRestore && hasOldText && (
          <Button variant='link' label='Restore' aria-label={`Restore ${fieldLabel}`} onPress={restoreValue} />
        )}
      </View>
      {isConflict && (
        <Text variant='detailStrong' color='warning'>Changed on two phones. The later change was kept.</Text>
      )}
      {(oldText !== null || isConflict) && (
        <Value label={isConflict ? 'Other' : 'Was'} text={oldText} color='textSecondary' />
      )}
      <Value label={isConflict ? 'Kept' : 'Set to'} text={newText} />
    </View>
  )
}

export function EntryHeading ({ title, subtitle, style }) {
  return (
    <View style={style}>
      <Text variant='name'>{title}</Text>
      <Text variant='mono' color='textSecondary'>{subtitle}</Text>
    </View>
  )
}

function Value ({ label, text, color = 'text' }) {
  const styles = useStyles()

  return (
    <View style={styles.value}>
      <Text variant='label' color='textMuted' style={styles.valueLabel}>{label}</Text>
      <Text selectable color={text === null ? 'textMuted' : color} style={styles.fill}>{text ?? 'Nothing'}</Text>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 6, paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
  value: { flexDirection: 'row', gap: SPACING.sm },
  valueLabel: { minWidth: 56, paddingTop: 3 }
}))
