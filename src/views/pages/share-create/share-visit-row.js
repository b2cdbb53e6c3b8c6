import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { StyleSheet } from 'react-native'

import { getCheckedState, isMediaChecked, mayHaveSound } from '#core/shares/share-selection.js'
import { formatCalendarDate, getVisitDate } from '#shared/local-time.js'
import { describeMedia, describeMediaCounts } from '#shared/media-text.js'
import { describeWork, formatVisitTime, joinParts } from '#shared/visit-text.js'
import { SPACING } from '#styles/spacing.js'
import { IconButton } from '#views/components/icon-button.js'
import { MediaThumbnail } from '#views/components/media/media-thumbnail.js'
import { useVisitMedia } from '#views/components/media/use-visit-media.js'
import { CheckRow } from '#views/components/shares/check-row.js'

const THUMBNAIL_SIZE = 44

// An unchecked visit lists what it holds; a checked one lists what the link will hold.
function describeVisit (visit, mediaList, checkedMedia, checkedState) {
  if (!checkedState) return describeMediaCounts(mediaList) ?? describeWork(visit)
  const uncheckedCount = mediaList.length - checkedMedia.length
  const mediaText = describeMediaCounts(checkedMedia)
  if (checkedState === 'mixed') return `${mediaText} only`
  return joinParts([mediaText ?? describeWork(visit), uncheckedCount > 0 && `${uncheckedCount}\u00a0left\u00a0out`])
}

export function ShareVisitRow ({
  visit, visitSelection, isFormerOwner, isExpanded, hasDivider, onToggleExpanded, onCheckVisit, onCheckMedia
}) {
  const mediaList = useVisitMedia(visit.id).toReversed()
  const checkedMedia = mediaList.filter((media) => isMediaChecked(visitSelection, media))
  const checkedState = getCheckedState(visitSelection)
  const coverMedia = mediaList.find(({ kind }) => kind !== 'audio')
  const date = formatCalendarDate(getVisitDate(visit))

  return (
    <CheckRow
      title={date}
      subtitle={describeVisit(visit, mediaList, checkedMedia, checkedState)}
      warning={joinParts([isFormerOwner && 'Former owner', checkedMedia.some(mayHaveSound) && 'Video may have sound'])}
      leading={<MediaThumbnail media={coverMedia} size={THUMBNAIL_SIZE} />}
      isChecked={checkedState}
      onChange={onCheckVisit}
      hasDivider={hasDivider}
      trailing={mediaList.length > 0 && (
        <IconButton
          icon={isExpanded ? ChevronUp : ChevronDown}
          size={20}
          label={`${isExpanded ? 'Hide' : 'Choose'} media from ${date}`}
          onPress={onToggleExpanded}
          style={styles.toggle}
        />
      )}
    >
      {isExpanded && mediaList.map((media) => (
        <CheckRow
          key={media.id}
          isNested
          title={describeMedia(media)}
          subtitle={formatVisitTime(visit, media.capturedAt)}
          warning={mayHaveSound(media) && 'May have sound'}
          leading={<MediaThumbnail media={media} size={THUMBNAIL_SIZE} />}
          isChecked={isMediaChecked(visitSelection, media)}
          onChange={(isChecked) => onCheckMedia(media, isChecked)}
        />
      ))}
    </CheckRow>
  )
}

const styles = StyleSheet.create({
  toggle: { marginRight: -SPACING.md }
})
