import { ScrollView, StyleSheet } from 'react-native'

import { PAGE_PADDING, SPACING } from '#styles/spacing.js'

import { Button } from './button.js'
import { HorseshoeDrawing } from './horseshoe-drawing.js'
import { Icon } from './icon.js'
import { Text } from './text.js'

// Fills the space that it is given, and scrolls when that is too small. children are further actions. hasPagePadding is
// for a page that has no padding of its own.
export function EmptyState ({
  title, message, icon, actionLabel, actionIcon, onAction, hasPagePadding = false, style, children
}) {
  const contentStyle = [styles.content, hasPagePadding && styles.padded, style]

  return (
    <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={contentStyle}>
      {icon ? <Icon icon={icon} size={56} strokeWidth={1} color='border' /> : <HorseshoeDrawing />}
      <Text role='heading' aria-level={2} variant='title' style={styles.title}>{title}</Text>
      {Boolean(message) && <Text color='textSecondary'>{message}</Text>}
      {Boolean(actionLabel) && (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
      )}
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
  padded: { paddingHorizontal: PAGE_PADDING + SPACING.lg },
  title: { marginTop: SPACING.sm },
  action: { marginTop: SPACING.md }
})
