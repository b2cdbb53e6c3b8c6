import { StyleSheet, View } from 'react-native'

import { SPACING } from '#styles/spacing.js'
import { Logo } from '#views/components/logo.js'
import { Text } from '#views/components/text.js'
import { useIsShortScreen } from '#views/hooks/use-is-short-screen.js'

import { Screen } from './screen.js'

// Leaves room for an error and the main action between a focused field and the keyboard.
const FIELD_CLEARANCE = 128

// The screens before Today: the logo, a headline, a line of explanation, then children.
export function WelcomeLayout ({ title, message, children }) {
  const gap = useIsShortScreen() ? SPACING.xl : 48

  return (
    <Screen fieldClearance={FIELD_CLEARANCE} contentStyle={[styles.content, { paddingTop: gap }]}>
      <View style={[styles.brand, { marginBottom: gap }]}>
        <Logo />
        <View style={styles.brandText}>
          <Text variant='title'>Clinch</Text>
          <Text variant='mono' color='textSecondary'>Farrier visit records</Text>
        </View>
      </View>
      <Text role='heading' aria-level={1} variant='title'>{title}</Text>
      <Text color='textSecondary' style={styles.message}>{message}</Text>
      <View style={styles.body}>{children}</View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  brandText: { flex: 1 },
  message: { marginTop: SPACING.sm },
  body: { gap: SPACING.xl, marginTop: SPACING.xl }
})
