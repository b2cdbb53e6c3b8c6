import { View } from 'react-native'

import { createThemedStyles } from '#styles/theme.js'
import { Icon } from '#views/components/icon.js'

// Leads a list row that has no initials or thumbnail.
export function IconSquare ({ icon }) {
  const styles = useStyles()
  return <View style={styles.square}><Icon icon={icon} color='textSecondary' /></View>
}

const useStyles = createThemedStyles((colors) => ({
  square: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted
  }
}))
