import X from 'lucide-react-native/icons/x'
import { useEffect, useRef } from 'react'
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native'
import ActionSheet from 'react-native-actions-sheet'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { HEADER_HEIGHT, PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { createThemedStyles, SCRIM_COLOR } from '#styles/theme.js'

import { IconButton } from './icon-button.js'
import { Text } from './text.js'

// A modal bottom sheet. It unmounts as soon as isOpen is false, because iOS presents one modal at a time.
export function Sheet ({ isOpen, ...sheetProps }) {
  return isOpen ? <OpenSheet {...sheetProps} /> : null
}

// With isScrollable false the sheet takes its full height, for a child that scrolls by itself.
function OpenSheet ({ onClose, title, footer, isScrollable = true, children }) {
  const styles = useStyles()
  const sheetRef = useRef(null)
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height)
  const { width, height } = useWindowDimensions()
  const maxHeight = height - insets.top - Math.max(keyboardHeight + SPACING.sm, insets.bottom + HEADER_HEIGHT)

  // ActionSheet knows only of a keyboard that opens after it, and positions itself for one window size, so it is keyed
  // by width and shown again after a rotation.
  useEffect(() => {
    Keyboard.dismiss()
    sheetRef.current.show()
  }, [width])

  return (
    <ActionSheet
      key={width}
      ref={sheetRef}
      onClose={() => onClose()}
      animated={!isMotionReduced}
      drawUnderStatusBar={false}
      overlayColor={SCRIM_COLOR}
      defaultOverlayOpacity={0.6}
      backdropProps={{ accessible: false, focusable: false, tabIndex: -1 }}
      containerStyle={styles.sheet}
    >
      <View onAccessibilityEscape={onClose} style={isScrollable ? { maxHeight } : { height: maxHeight }}>
        <View style={styles.header}>
          <Text role='heading' aria-level={2} variant='header' numberOfLines={3} style={styles.title}>{title}</Text>
          <IconButton icon={X} label='Close' onPress={() => sheetRef.current.hide()} />
        </View>
        {isScrollable && (
          <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>{children}</ScrollView>
        )}
        {!isScrollable && children}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </View>
    </ActionSheet>
  )
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface
  },
  header: { flexDirection: 'row', alignItems: 'flex-start', padding: SPACING.xs, paddingLeft: PAGE_PADDING },
  title: { flex: 1, paddingTop: 13, paddingBottom: SPACING.sm },
  content: { paddingHorizontal: PAGE_PADDING, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider
  }
}))
