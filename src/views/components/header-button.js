import { StyleSheet } from 'react-native'

import { SPACING } from '#styles/spacing.js'

import { IconButton } from './icon-button.js'

// An IconButton for the end of a header. Its icon, rather than its touch target, aligns with the page's padding.
export function HeaderButton (buttonProps) {
  return <IconButton style={styles.button} {...buttonProps} />
}

const styles = StyleSheet.create({
  button: { marginRight: -SPACING.md }
})
