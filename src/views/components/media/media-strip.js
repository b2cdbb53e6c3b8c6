import { FlashList } from '@shopify/flash-list'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { ActivityIndicator, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectUploadProgress, selectUploadState } from '#core/sync/selectors.js'
import { formatDuration } from '#shared/format-duration.js'
import { describeMedia } from '#shared/media-text.js'
import { joinParts } from '#shared/visit-text.js'
import { HOOF_VIEW_LABELS } from '#shared/vocabulary.js'
import { PAGE_PADDING, SPACING } from '#styles/spacing.js'
import { createThemedStyles, useTheme } from '#styles/theme.js'
import { Icon } from '#views/components/icon.js'
import { ProgressBar } from '#views/components/progress-bar.js'
import { Touchable } from '#views/components/touchable.js'

import { MediaThumbnail } from './media-thumbnail.js'
import { PictureLabel } from './picture-label.js'
import { UPLOAD_STATE_LABELS } from './upload-state.js'

const TILE_SIZE = 96

// 'LF side' or '0:12'.
function getTileLabel (media) {
  const hoofLabel = [media.hoofPosition, HOOF_VIEW_LABELS[media.hoofView]?.toLowerCase()].filter(Boolean).join(' ')
  return media.kind === 'video' ? formatDuration(media.durationMs) : hoofLabel
}

// A row of thumbnails that runs to the screen's edges. savingCaptures lead it, as tiles with a spinner.
export function MediaStrip ({ mediaList, savingCaptures, onOpen }) {
  const styles = useStyles()
  const { colors } = useTheme()

  const savingTiles = (
    <View style={styles.savingTiles}>
      {savingCaptures.map((capture) => (
        <View key={capture.id} style={[styles.tile, styles.savingTile]}>
          <ActivityIndicator aria-label='Saving' color={colors.textSecondary} />
        </View>
      ))}
    </View>
  )

  return (
    <View style={styles.strip}>
      <FlashList
        horizontal
        data={mediaList}
        keyExtractor={(media) => media.id}
        renderItem={({ item }) => <MediaTile media={item} onOpen={onOpen} />}
        ListHeaderComponent={savingTiles}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  )
}

function MediaTile ({ media, onOpen }) {
  const styles = useStyles()
  const uploadState = useSelector((state) => selectUploadState(state, media))
  const progress = useSelector((state) => selectUploadProgress(state, media.id))
  const name = joinParts([describeMedia(media), media.addedLater && 'Added later', UPLOAD_STATE_LABELS[uploadState]])
  const hasFailed = uploadState === 'failed'

  return (
    <Touchable isFilled aria-label={name} onPress={() => onOpen(media)} style={styles.tile}>
      <MediaThumbnail media={media} size={TILE_SIZE} label={getTileLabel(media)}>
        {media.addedLater && <PictureLabel style={styles.topLabel}>Added later</PictureLabel>}
        {uploadState !== 'done' && (
          <Icon
            icon={hasFailed ? CloudAlert : CloudUpload}
            size={16}
            color={hasFailed ? 'error' : 'warning'}
            style={[styles.badge, media.addedLater && styles.badgeUnderLabel]}
          />
        )}
        {uploadState === 'uploading' && <ProgressBar height={4} progress={progress} style={styles.progress} />}
      </MediaThumbnail>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  strip: { height: TILE_SIZE, marginHorizontal: -PAGE_PADDING },
  content: { paddingLeft: PAGE_PADDING, paddingRight: PAGE_PADDING - SPACING.sm },
  tile: { width: TILE_SIZE, height: TILE_SIZE, marginRight: SPACING.sm },
  savingTiles: { flexDirection: 'row' },
  savingTile: { justifyContent: 'center', backgroundColor: colors.surfaceMuted },
  topLabel: { top: 0, bottom: 'auto' },
  badge: { position: 'absolute', top: SPACING.xs, right: SPACING.xs, padding: 3, backgroundColor: colors.warningMuted },
  badgeUnderLabel: { top: SPACING.xl },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 }
}))
