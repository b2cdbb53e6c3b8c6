import { FlashList } from '@shopify/flash-list'
import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'

import { formatCalendarDate } from '#shared/local-time.js'
import { describeHoofView } from '#shared/media-text.js'
import { joinParts } from '#shared/visit-text.js'
import { PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { Icon } from '#views/components/icon.js'
import { MediaThumbnail } from '#views/components/media/media-thumbnail.js'
import { Touchable } from '#views/components/touchable.js'
import { useIsLargeText } from '#views/hooks/use-is-large-text.js'

// A tile is wide enough for its date.
const TILE_SIZE = 80
const LARGE_TEXT_TILE_SIZE = 104

// photos is newest first. The strip runs oldest to newest, like the pair and the charts, and opens at its end.
export function PhotoStrip ({ photos, selectedPhotos, onPick }) {
  const styles = useStyles()
  const tileSize = useIsLargeText() ? LARGE_TEXT_TILE_SIZE : TILE_SIZE

  function renderItem ({ item: photo }) {
    const isSelected = selectedPhotos.includes(photo)
    return (
      <Touchable
        isFilled
        role='checkbox'
        aria-checked={isSelected}
        aria-label={joinParts([`Compare ${formatCalendarDate(photo.date)}`, describeHoofView(photo.media)])}
        onPress={() => onPick(photo)}
        style={styles.tile}
      >
        <MediaThumbnail media={photo.media} size={tileSize} label={formatCalendarDate(photo.date, 'd MMM yy')}>
          {isSelected && (
            <View style={[StyleSheet.absoluteFill, styles.selection]}>
              <Icon icon={Check} size={16} color='background' style={styles.tick} />
            </View>
          )}
        </MediaThumbnail>
      </Touchable>
    )
  }

  return (
    <View style={[styles.strip, { height: tileSize }]}>
      <FlashList
        horizontal
        data={photos.toReversed()}
        initialScrollIndex={photos.length - 1}
        keyExtractor={({ media }) => media.id}
        renderItem={renderItem}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  strip: { marginHorizontal: -PAGE_PADDING },
  content: { paddingLeft: PAGE_PADDING, paddingRight: PAGE_PADDING - SPACING.sm },
  tile: { marginRight: SPACING.sm },
  selection: { alignItems: 'flex-end', borderWidth: 2, borderColor: colors.text },
  tick: { padding: 2, backgroundColor: colors.text }
}))
