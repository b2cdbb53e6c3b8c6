// The frame of every screen: safe areas, status bar, body, toast, and a footer that stays above the keyboard.

import { useState } from 'react'
import { StatusBar, View } from 'react-native'
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { createThemedStyles, useTheme } from '#styles/theme.js'
import { Toast } from '#views/components/toast.js'
import { useIsTopPage } from '#views/hooks/use-is-top-page.js'
import { useRefreshControl } from '#views/hooks/use-refresh-control.js'

// Leaves room under a focused field for its error.
const FIELD_CLEARANCE = 56

export function Screen ({
  header, banner, footer, tabBar, isScrollable = true, onRefresh, fieldClearance = FIELD_CLEARANCE, contentStyle,
  children
}) {
  const styles = useStyles()
  const { isDark } = useTheme()
  const insets = useSafeAreaInsets()
  const isTopPage = useIsTopPage()
  const refreshControl = useRefreshControl(onRefresh)
  const [footerHeight, setFooterHeight] = useState(0)
  const [bottomBarHeight, setBottomBarHeight] = useState(0)

  // The keyboard covers the bottom bar, so the footer rises by that much less.
  const stickyProps = { enabled: isTopPage, offset: { opened: bottomBarHeight } }
  const coveredHeight = footer ? footerHeight : 0

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      {isTopPage && <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />}
      {header}
      {banner}
      <KeyboardAvoidingView
        role='main'
        behavior='padding'
        enabled={isTopPage && !isScrollable}
        keyboardVerticalOffset={coveredHeight}
        style={styles.body}
      >
        {isScrollable && (
          <KeyboardAwareScrollView
            enabled={isTopPage}
            bottomOffset={coveredHeight + fieldClearance}
            keyboardShouldPersistTaps='handled'
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, contentStyle]}
          >
            {children}
          </KeyboardAwareScrollView>
        )}
        {!isScrollable && children}
        <KeyboardStickyView {...stickyProps} style={styles.toastLayer}>
          <Toast />
        </KeyboardStickyView>
      </KeyboardAvoidingView>
      {Boolean(footer) && (
        <KeyboardStickyView {...stickyProps}>
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)} style={styles.footer}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      <View onLayout={(event) => setBottomBarHeight(event.nativeEvent.layout.height)}>
        {tabBar ?? <View style={{ height: Math.max(insets.bottom - (footer ? SPACING.md : 0), 0) }} />}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, padding: PAGE_PADDING },
  toastLayer: { position: 'absolute', left: PAGE_PADDING, right: PAGE_PADDING, bottom: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background
  }
}))
