import { ScrollView, StyleSheet, View } from 'react-native'

import { PAGE_PADDING, SPACING } from '#styles/spacing.js'

// Wraps its chips, or with isScrollable keeps them on one line that scrolls to the edges of a padded page.
export function ChipGroup ({ isScrollable = false, style, children }) {
  if (!isScrollable) return <View style={[styles.group, styles.wrapped, style]}>{children}</View>

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={[styles.group, styles.scroller, style]}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  group: { marginVertical: -SPACING.xs },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_PADDING },
  scrollerContent: { columnGap: SPACING.sm, paddingHorizontal: PAGE_PADDING }
})
