import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

import { Icon } from './icon.js'
import { Text } from './text.js'

export function FieldError ({ message, style }) {
  useAnnouncement(message)
  if (!message) return null

  return (
    <View accessible role='alert' style={[styles.row, style]}>
      <Icon icon={CircleAlert} size={20} color='error' style={styles.icon} />
      <Text color='error' style={styles.message}>{message}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  icon: { marginTop: 1 },
  message: { flex: 1 }
})
