import { memo } from 'react'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectVisitMedia } from '#core/records/selectors.js'
import { getVisitDate } from '#shared/local-time.js'
import { describeMediaCounts } from '#shared/media-text.js'
import { getVisitStatus, isVisitEditedLater } from '#shared/visit-status.js'
import { describeVisitTimes, describeWork, joinParts } from '#shared/visit-text.js'
import { MediaThumbnail } from '#views/components/media/media-thumbnail.js'
import { useIsOwnRecord } from '#views/components/media/use-is-own-record.js'
import { Text } from '#views/components/text.js'
import { DatedRow } from '#views/components/visits/dated-row.js'
import { buildVisitPath } from '#views/components/visits/visit-paths.js'
import { hasVisitTags, VisitTags } from '#views/components/visits/visit-tags.js'
import { useServices } from '#views/hooks/use-services.js'

const MAX_THUMBNAIL_COUNT = 3
const MAX_TAG_COUNT = 3
// Two lines never show more than this, and the row's accessible name stays short.
const MAX_EXCERPT_LENGTH = 120

export const TimelineRow = memo(function TimelineRow ({ visit, hasDivider }) {
  const navigate = useNavigate()
  const now = useServices().clock.now()
  const isOwnVisit = useIsOwnRecord(visit)
  const mediaList = useSelector((state) => selectVisitMedia(state, visit.id))

  const pictures = mediaList.filter((media) => media.kind !== 'audio').slice(0, MAX_THUMBNAIL_COUNT)
  const work = describeWork(visit)
  const excerpt = visit.notes.trim().slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ')
  const remark = joinParts([
    (!isOwnVisit || visit.teamId !== null) && `By ${visit.authorName}`,
    mediaList.length > pictures.length && describeMediaCounts(mediaList),
    isVisitEditedLater(visit) && 'Edited later'
  ])

  return (
    <DatedRow date={getVisitDate(visit)} hasDivider={hasDivider} onPress={() => navigate(buildVisitPath(visit))}>
      {getVisitStatus(visit, now) === 'open' && <Text variant='label' color='accent'>In progress</Text>}
      <Text numberOfLines={2}>
        {work !== null && <Text variant='bodyStrong'>{work}</Text>}
        {work !== null && excerpt !== '' && ' · '}
        {excerpt || (work === null && describeVisitTimes(visit, now))}
      </Text>
      {(pictures.length > 0 || hasVisitTags(visit)) && (
        <VisitTags visit={visit} maxCount={MAX_TAG_COUNT}>
          {pictures.map((media, index) => <MediaThumbnail key={index} media={media} size={48} />)}
        </VisitTags>
      )}
      {remark !== null && <Text variant='caption' color='textSecondary'>{remark}</Text>}
    </DatedRow>
  )
})
