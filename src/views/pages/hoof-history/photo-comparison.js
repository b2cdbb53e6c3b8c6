import { useState } from 'react'
import { View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { groupPhotosByView, pickPhotoPair } from '#core/hooves/hoof-history.js'
import { describeInterval } from '#shared/date-interval.js'
import { formatCalendarDate } from '#shared/local-time.js'
import { HOOF_VIEW_LABELS } from '#shared/vocabulary.js'
import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { Chip } from '#views/components/chip.js'
import { ChipGroup } from '#views/components/chip-group.js'
import { MediaImage } from '#views/components/media/media-image.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Text } from '#views/components/text.js'
import { Touchable } from '#views/components/touchable.js'
import { buildVisitPath } from '#views/components/visits/visit-paths.js'
import { PATHS } from '#views/paths.js'

import { PhotoStrip } from './photo-strip.js'

// One group per view, and with several views one more that holds every photo.
function listPhotoGroups (photos) {
  const groups = groupPhotosByView(photos)
    .map((group) => ({ label: HOOF_VIEW_LABELS[group.hoofView] ?? 'No view', photos: group.photos }))
  return groups.length > 1 ? [...groups, { label: 'All', photos }] : groups
}

// Two photos side by side, chosen from the strip under them. photos is newest first.
export function PhotoComparison ({ photos }) {
  const styles = useStyles()
  const [groupLabel, setGroupLabel] = useState(null)
  const [pickedIds, setPickedIds] = useState([])
  const groups = listPhotoGroups(photos)
  const group = groups.find(({ label }) => label === groupLabel) ?? groups[0]
  const pair = pickPhotoPair(group.photos, pickedIds)

  return (
    <>
      <SectionLabel
        label={groups.length > 1 ? 'Photos' : `Photos · ${group.label}`}
        detail={pair.length === 2 && describeInterval(pair[0].date, pair[1].date)}
      />
      <View style={styles.content}>
        {groups.length > 1 && (
          <ChipGroup isScrollable>
            {groups.map(({ label }) => (
              <Chip key={label} label={label} isSelected={label === group.label} onPress={() => setGroupLabel(label)} />
            ))}
          </ChipGroup>
        )}
        <View style={styles.pair}>
          {pair.map((photo) => <ComparedPhoto key={photo.media.id} photo={photo} />)}
          {pair.length === 1 && (
            <View style={[styles.half, styles.placeholder]}>
              <Text variant='detail' color='textSecondary' style={styles.hint}>The next photo will show here.</Text>
            </View>
          )}
        </View>
        {group.photos.length > 2 && (
          <PhotoStrip
            key={group.label}
            photos={group.photos}
            selectedPhotos={pair}
            onPick={({ media }) => setPickedIds([media.id, ...pickedIds.filter((id) => id !== media.id)])}
          />
        )}
      </View>
    </>
  )
}

function ComparedPhoto ({ photo: { media, visit, date } }) {
  const styles = useStyles()
  const navigate = useNavigate()
  const dateLabel = formatCalendarDate(date)

  return (
    <Touchable
      isFilled
      aria-label={`Open the photo from ${dateLabel}`}
      onPress={() => navigate(buildVisitPath(visit, PATHS.media, { mediaId: media.id }))}
      style={styles.half}
    >
      <MediaImage media={media} style={{ aspectRatio: media.width / media.height }} />
      <Text variant='captionStrong' style={styles.date}>{dateLabel}</Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: SPACING.sm },
  pair: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  half: { flex: 1 },
  date: { marginTop: SPACING.xs },
  placeholder: { alignSelf: 'stretch', justifyContent: 'center', backgroundColor: colors.surfaceMuted },
  hint: { padding: SPACING.md, textAlign: 'center' }
}))
