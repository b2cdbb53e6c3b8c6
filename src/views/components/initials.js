import { View } from 'react-native'

import { createThemedStyles } from '#styles/theme.js'

import { Text } from './text.js'

function getInitials (name) {
  return name.trim().split(/\s+/).slice(0, 2).map((word) => [...word][0]).join('').toUpperCase()
}

export function Initials ({ name }) {
  const styles = useStyles()

  return (
    <View aria-hidden style={styles.square}>
      <Text variant='button' color='textSecondary' allowFontScaling={false}>{getInitials(name)}</Text>
    </View>
  )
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
