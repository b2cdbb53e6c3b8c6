import { StyleSheet, View } from 'react-native'

import { Logo } from '#views/components/logo.js'
import { Screen } from '#views/layouts/screen.js'

// Continues the launch screen while stored records open.
export function LaunchPage () {
  return (
    <Screen isScrollable={false}>
      <View accessible role='progressbar' aria-label='Opening Clinch' style={styles.center}><Logo size={96} /></View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' }
})
