import Share from 'lucide-react-native/icons/share'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUser } from '#core/auth/selectors.js'
import { selectHorseById } from '#core/records/selectors.js'
import {
  describeShareContents, describeShareExpiry, describeShareProblem, describeShareViews
} from '#core/shares/share-text.js'
import { RECIPIENT_LABELS } from '#shared/share-schemas.js'
import { getShareStatus } from '#shared/share-status.js'
import { describeDateRange } from '#shared/visit-order.js'
import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { Button } from '#views/components/button.js'
import { Tag } from '#views/components/tag.js'
import { Text } from '#views/components/text.js'
import { useServices } from '#views/hooks/use-services.js'

export function ShareRow ({ share, now, onSend, onRevoke }) {
  const styles = useStyles()
  const { clock } = useServices()
  const isActive = getShareStatus(share, now) === 'active'
  const problem = useSelector((state) => (
    describeShareProblem(share, { horse: selectHorseById(state, share.horseId), user: selectUser(state) })
  ))
  const recipient = RECIPIENT_LABELS[share.recipientType]
  const subject = `${recipient.toLowerCase()} link for ${share.horseName}`

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant='name' color={isActive ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.name}>
          {share.horseName}
        </Text>
        <Tag label={recipient} variant={isActive ? 'filled' : 'outline'} />
      </View>
      <Text variant='detail' color='textSecondary'>{describeDateRange(share.firstVisitDate, share.lastVisitDate)}</Text>
      <Text variant='detail' color='textSecondary'>{describeShareContents(share)}</Text>
      <Text variant='mono' color={isActive ? 'text' : 'textMuted'} style={styles.status}>
        {describeShareExpiry(share, now, clock.getUtcOffsetMinutes())} · {describeShareViews(share)}
      </Text>
      {isActive && (
        <View style={styles.actions}>
          {problem && <Text variant='detailStrong' color='warning' style={styles.wide}>{problem}</Text>}
          {!problem && (
            <Button
              variant='secondary'
              label='Send again'
              aria-label={`Send again: ${subject}`}
              icon={Share}
              onPress={() => onSend(share)}
              style={styles.wide}
            />
          )}
          <Button variant='secondary' label='Revoke' aria-label={`Revoke ${subject}`} onPress={() => onRevoke(share)} />
        </View>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 2, paddingVertical: SPACING.lg, borderBottomWidth: 1, borderBottomColor: colors.divider },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  name: { flex: 1 },
  status: { marginTop: SPACING.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.md },
  wide: { flex: 1 }
}))
