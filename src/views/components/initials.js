import { View } from 'react-native'

import { createThemedStyles } from '#styles/theme.js'

import { Text } from './text.js'

function getInitials (name) {
  return name.trim().split(/\s+/).slice(0, 2).map((word) => [...word][0]).join('').toUpperCase()
}

export function Initials ({ name, size = 44 }) {
  const styles = useStyles()

  return (
    <View aria-hidden style={[styles.square, { width: size, height: size }]}>
      <Text variant='button' color='textSecondary' allowFontScaling={false}>{getInitials(name)}</Text>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  square: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceMuted }
}))
