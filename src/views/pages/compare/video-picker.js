import { View } from 'react-native'

import { formatDuration } from '#shared/format-duration.js'
import { formatCalendarDate } from '#shared/local-time.js'
import { formatVisitTime, joinParts } from '#shared/visit-text.js'
import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { Button } from '#views/components/button.js'
import { Checkbox } from '#views/components/checkbox.js'
import { MediaThumbnail } from '#views/components/media/media-thumbnail.js'
import { PageList } from '#views/components/page-list.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Text } from '#views/components/text.js'
import { MediaLayout } from '#views/layouts/media-layout.js'

const SLOW_MOTION_FRAME_RATE = 100

// videos are items of listHorseVideos. Ticking a third video unticks the one that was ticked first.
export function VideoPicker ({ horse, videos, selectedIds, onChange, onConfirm }) {
  const toggleVideo = ({ media: { id } }) => onChange(
    selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id].slice(-2)
  )
  const footer = <Button label='Compare' isDisabled={selectedIds.length < 2} onPress={onConfirm} />

  return (
    <MediaLayout title='Compare' subtitle={horse.name} backIcon='back' footer={footer}>
      <PageList
        data={videos}
        extraData={selectedIds}
        keyExtractor={({ media }) => media.id}
        ListHeaderComponent={<SectionLabel label='Choose two videos' detail={`${selectedIds.length} of 2`} />}
        renderItem={({ item }) => (
          <VideoRow video={item} isChecked={selectedIds.includes(item.media.id)} onChange={() => toggleVideo(item)} />
        )}
      />
    </MediaLayout>
  )
}

function VideoRow ({ video: { media, visit, date }, ...checkboxProps }) {
  const styles = useStyles()
  const title = formatCalendarDate(date)
  const isSlowMotion = media.frameRate >= SLOW_MOTION_FRAME_RATE
  const detail = joinParts([
    `At ${formatVisitTime(visit, media.capturedAt)}`,
    `${formatDuration(media.durationMs)} long`,
    isSlowMotion && 'Slow motion'
  ])

  return (
    <Checkbox label={joinParts([title, detail])} style={styles.row} {...checkboxProps}>
      <MediaThumbnail media={media} size={64} />
      <View style={styles.text}>
        <Text variant='name'>{title}</Text>
        <Text variant='detail' color='textSecondary'>{detail}</Text>
      </View>
    </Checkbox>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  text: { flex: 1, gap: 2 }
}))
