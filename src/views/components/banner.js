import Check from 'lucide-react-native/icons/check'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE, PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { useTheme } from '#styles/theme.js'

import { Icon } from './icon.js'
import { IconButton } from './icon-button.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

const ICON_SIZE = 20
const ICON_GAP = 10

const TONES = {
  warning: { color: 'warning', background: 'warningMuted', defaultIcon: TriangleAlert },
  error: { color: 'error', background: 'accentMuted', defaultIcon: CircleAlert },
  info: { color: 'textSecondary', background: 'surfaceMuted', defaultIcon: Info },
  success: { color: 'success', background: 'surfaceMuted', defaultIcon: Check }
}

// Full width under a header, or with isInset a block inside a padded page.
export function Banner ({ tone = 'warning', icon, actionLabel, onAction, onDismiss, isInset, style, children }) {
  const { colors } = useTheme()
  const { color, background, defaultIcon } = TONES[tone]
  // Beside Dismiss the action would be easy to miss in gloves, so it goes under the text.
  const messageStyle = [styles.message, onDismiss && styles.wideMessage]

  return (
    <View style={[styles.banner, isInset && styles.inset, { backgroundColor: colors[background] }, style]}>
      <View style={styles.content}>
        <View accessible role={tone === 'error' ? 'alert' : 'status'} aria-live='polite' style={messageStyle}>
          <Icon icon={icon ?? defaultIcon} size={ICON_SIZE} color={color} />
          <Text variant='detail' color={color} style={styles.text}>{children}</Text>
        </View>
        {Boolean(actionLabel) && (
          <Touchable isFilled onPress={() => onAction()} style={styles.action}>
            <Text variant='monoStrong' color={color} style={styles.actionLabel}>{actionLabel}</Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon={X} size={20} color={color} label='Dismiss' onPress={onDismiss} style={styles.dismiss} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', paddingHorizontal: PAGE_PADDING },
  inset: { paddingHorizontal: SPACING.md },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm, paddingVertical: SPACING.md },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200, flexDirection: 'row', gap: ICON_GAP },
  wideMessage: { flexBasis: '100%' },
  text: { flex: 1 },
  // Beside the text or, when wrapped, aligned under it. The touch target overlaps the banner's padding.
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: (ICON_SIZE - MIN_TOUCH_SIZE) / 2,
    paddingLeft: ICON_SIZE + ICON_GAP
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginTop: -2, marginRight: -SPACING.md }
})
