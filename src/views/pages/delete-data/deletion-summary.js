import Link from 'lucide-react-native/icons/link'
import NotebookText from 'lucide-react-native/icons/notebook-text'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Users from 'lucide-react-native/icons/users'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUser } from '#core/auth/selectors.js'
import { selectTeam } from '#core/sync/selectors.js'
import { selectIsTeamOwner } from '#core/teams/selectors.js'
import { SPACING } from '#styles/spacing.js'
import { Icon } from '#views/components/icon.js'
import { Text } from '#views/components/text.js'

function describeTeamEffect (team, isOwner) {
  const visitsEffect = 'Visits you made to teammates’ horses go too.'
  if (!team) return visitsEffect
  return `${isOwner ? `${team.name} closes for everyone.` : `You leave ${team.name}.`} ${visitsEffect}`
}

export function DeletionSummary () {
  const email = useSelector(selectUser)?.email
  const teamEffect = describeTeamEffect(useSelector(selectTeam), useSelector(selectIsTeamOwner))

  const effects = [
    { icon: NotebookText, text: 'Every client, horse, visit, photo, video and voice note, sent or not.' },
    { icon: Link, text: 'Every link you’ve shared stops working at once.' },
    { icon: Users, text: teamEffect },
    { icon: Smartphone, text: `Your account, ${email}. You’re signed out on every phone.` }
  ]

  return (
    <View style={styles.list}>
      {effects.map(({ icon, text }) => (
        <View key={text} style={styles.effect}>
          <Icon icon={icon} color='textSecondary' />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingBottom: SPACING.sm },
  effect: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 }
})
