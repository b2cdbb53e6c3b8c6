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
  // A field's first value replaces nothing, unless it is a deletion.
  const hasOldValue = oldText !== null || isConflict || entry.field === 'deletedAt'

  async function restoreValue () {
    const { isDone } = await runCommand(restoreOldValue(entry))
    if (isDone) showToast({ message: 'Restored. The value it replaced is in this list.' })
  }

  return (
    <View style={styles.row}>
      <EntryHeading title={fieldLabel} visit={visit} time={entry.at} authorName={entry.authorName} />
      {isConflict && <Text variant='detailStrong' color='warning'>Changed on two phones at once</Text>}
      <Value label={isConflict ? 'Kept' : 'Set to'} text={newText} />
      {hasOldValue && (
        <Value label={isConflict ? 'Other' : 'Was'} text={oldText} color='textSecondary'>
          {canRestore && (
            <Button
              variant='link'
              label='Restore'
              aria-label={`Restore ${fieldLabel}`}
              onPress={restoreValue}
              style={styles.restore}
            />
          )}
        </Value>
      )}
    </View>
  )
}

export function EntryHeading ({ title, visit, time, authorName, style }) {
  const subtitle = joinParts([formatVisitTime(visit, time, AUDIT_TIME_PATTERN), authorName])

  return (
    <View style={style}>
      <Text variant='name'>{title}</Text>
      <Text variant='mono' color='textSecondary'>{subtitle}</Text>
    </View>
  )
}

function Value ({ label, text, color = 'text', children }) {
  const styles = useStyles()

  return (
    <View style={styles.value}>
      <Text variant='label' color='textMuted' style={styles.valueLabel}>{label}</Text>
      <Text selectable color={text === null ? 'textMuted' : color} style={styles.fill}>{text ?? 'Nothing'}</Text>
      {children}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 6, paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  fill: { flex: 1 },
  value: { flexDirection: 'row', gap: SPACING.sm },
  // Aligns the label with the value's first line, and keeps the full touch target.
  restore: { alignSelf: 'flex-start', marginVertical: -13 },
  valueLabel: { minWidth: 56, paddingTop: 3 }
}))
