import { FlashList } from '@shopify/flash-list'
import { StyleSheet } from 'react-native'

import { PAGE_PADDING } from '#styles/spacing.js'

// A virtualised list with the page's padding. Rows added at the top appear, rather than being scrolled past.
export function PageList ({ contentContainerStyle, ...listProps }) {
  return (
    <FlashList
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING }
})
