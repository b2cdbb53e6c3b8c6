import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'

import { HEADER_HEIGHT, PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { MAX_COMPACT_FONT_SCALE } from '#styles/typography.js'
import { IconButton } from '#views/components/icon-button.js'
import { Text } from '#views/components/text.js'
import { useGoBack } from '#views/hooks/use-go-back.js'

const BACK_BUTTONS = { back: { icon: ChevronLeft, label: 'Back' }, close: { icon: X, label: 'Close' } }

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE }

// Without backIcon this is a tab's header, with the large title.
export function PageHeader ({ title, subtitle, backIcon, headerRight }) {
  const styles = useStyles()
  const goBack = useGoBack()

  return (
    <View style={[styles.header, backIcon && styles.withBackButton]}>
      {backIcon && <IconButton {...BACK_BUTTONS[backIcon]} onPress={goBack} />}
      <View style={styles.titles}>
        <Text role='heading' aria-level={1} variant={backIcon ? 'header' : 'title'} {...LINE_PROPS}>{title}</Text>
        {Boolean(subtitle) && <Text variant='mono' color='textSecondary' {...LINE_PROPS}>{subtitle}</Text>}
      </View>
      {headerRight}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: PAGE_PADDING,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider
  },
  withBackButton: { paddingLeft: 6 },
  titles: { flex: 1, paddingRight: SPACING.sm, paddingVertical: SPACING.xs }
}))
