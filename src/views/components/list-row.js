import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { View } from 'react-native'

import { MAIN_ACTION_HEIGHT, SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { useIsLargeText } from '#views/hooks/use-is-large-text.js'

import { Icon } from './icon.js'
import { Text } from './text.js'
import { Touchable } from './touchable.js'

// trailing sits outside the row's touch target, so it may be a control of its own. children go under the subtitle.
// With large text, detail moves under them so that the title keeps the row's width.
export function ListRow ({
  title, subtitle, leading, icon, detail, detailColor = 'textSecondary', trailing, hasChevron = false,
  hasDivider = true, color = 'text', style, children, ...touchableProps
}) {
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  const Container = touchableProps.onPress ? Touchable : View
  const detailVariant = detailColor === 'textSecondary' ? 'mono' : 'monoStrong'
  const detailText = Boolean(detail) && (
    <Text variant={detailVariant} color={detailColor} style={!isLargeText && styles.detail}>{detail}</Text>
  )

  return (
    <View style={[styles.row, hasDivider && styles.divided, style]}>
      <Container style={styles.content} {...touchableProps}>
        {leading}
        {icon && <Icon icon={icon} color={color === 'text' ? 'textSecondary' : color} />}
        <View style={styles.text}>
          <Text variant='name' color={color} numberOfLines={2}>{title}</Text>
          {Boolean(subtitle) && <Text variant='detail' color='textSecondary' numberOfLines={3}>{subtitle}</Text>}
          {children}
          {isLargeText && detailText}
        </View>
        {!isLargeText && detailText}
        {hasChevron && <Icon icon={ChevronRight} size={20} color='textSecondary' />}
      </Container>
      {trailing}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  divided: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  content: {
    flex: 1,
    minHeight: MAIN_ACTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md
  },
  text: { flex: 1, gap: 2 },
  detail: { maxWidth: '45%', textAlign: 'right' }
}))
