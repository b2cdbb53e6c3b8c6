import { memo } from 'react'
import { View } from 'react-native'

import { getExcerpt, highlightText } from '#core/search/highlight.js'
import { formatCalendarDate, getVisitDate } from '#shared/local-time.js'
import { joinParts } from '#shared/visit-text.js'
import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { FONTS } from '#styles/typography.js'
import { MediaThumbnail } from '#views/components/media/media-thumbnail.js'
import { useVisitMedia } from '#views/components/media/use-visit-media.js'
import { Text } from '#views/components/text.js'
import { Touchable } from '#views/components/touchable.js'
import { useIsLargeText } from '#views/hooks/use-is-large-text.js'

const THUMBNAIL_SIZE = 56

function HighlightedText ({ segments, variant, ...textProps }) {
  const styles = useStyles()

  return (
    <Text variant={variant} {...textProps}>
      {segments.map(({ text, isMatch }, index) => (
        isMatch ? <Text key={index} variant={variant} color='accent' style={styles.match}>{text}</Text> : text
      ))}
    </Text>
  )
}

export const SearchResult = memo(function SearchResult ({ entry, terms, onOpen }) {
  const styles = useStyles()
  const isSideBySide = !useIsLargeText()
  const { visit, horse, clientName, yardName } = entry
  const coverMedia = useVisitMedia(visit.id).findLast(({ kind }) => kind !== 'audio')
  const { segments, isVoiceNote, hasYardMatch } = getExcerpt(entry, terms)
  const details = joinParts([clientName, hasYardMatch && yardName, isVoiceNote && 'voice note']) ?? ''
  const detailSegments = highlightText(details, terms)

  return (
    <Touchable onPress={() => onOpen(visit)} style={styles.row}>
      <MediaThumbnail media={coverMedia} size={THUMBNAIL_SIZE} />
      <View style={styles.text}>
        <View style={isSideBySide && styles.heading}>
          <HighlightedText
            segments={highlightText(horse.name, terms)}
            variant='name'
            numberOfLines={1}
            style={isSideBySide && styles.name}
          />
          <Text variant='mono' color='textSecondary'>{formatCalendarDate(getVisitDate(visit))}</Text>
        </View>
        {segments.length > 0 && (
          <HighlightedText segments={segments} variant='detail' color='textSecondary' numberOfLines={2} />
        )}
        <HighlightedText segments={detailSegments} variant='mono' color='textSecondary' numberOfLines={1} />
      </View>
    </Touchable>
  )
})

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider
  },
  text: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  match: { fontFamily: FONTS.sansSemiBold, backgroundColor: colors.accentMuted }
}))
