import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { memo } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectHorseEntry } from '#core/visits/selectors.js'
import { HOUR_MS, MINUTE_MS } from '#shared/limits.js'
import { describeMediaCounts } from '#shared/media-text.js'
import { describeLateWriteUp, describeStoredTimes, formatVisitTime, joinParts } from '#shared/visit-text.js'
import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { MAX_COMPACT_FONT_SCALE } from '#styles/typography.js'
import { Icon } from '#views/components/icon.js'
import { Initials } from '#views/components/initials.js'
import { ListRow } from '#views/components/list-row.js'
import { MediaThumbnail } from '#views/components/media/media-thumbnail.js'
import { useIsOwnRecord } from '#views/components/media/use-is-own-record.js'
import { useVisitMedia } from '#views/components/media/use-visit-media.js'
import { Text } from '#views/components/text.js'
import { Touchable } from '#views/components/touchable.js'
import { buildVisitPath } from '#views/components/visits/visit-paths.js'
import { hasVisitTags, VisitTags } from '#views/components/visits/visit-tags.js'

// Below this width, a visit's times beside its name leave no room for its tags.
const MIN_WIDE_SCREEN_WIDTH = 360

// '24 min' or '1 h 5 min'.
function formatElapsedTime (elapsedMs) {
  const minutes = `${Math.floor(elapsedMs % HOUR_MS / MINUTE_MS)} min`
  return elapsedMs < HOUR_MS ? minutes : `${Math.floor(elapsedMs / HOUR_MS)} h ${minutes}`
}

function useVisitRow (visit) {
  const navigate = useNavigate()
  const entry = useSelector((state) => selectHorseEntry(state, visit.horseId))
  const mediaList = useVisitMedia(visit.id)

  return {
    horseName: entry?.horse.name ?? visit.horseName,
    clientAndYard: joinParts([entry?.clientName, entry?.yardName]),
    byline: useIsOwnRecord(visit) ? null : `By ${visit.authorName}`,
    mediaList,
    picture: mediaList.findLast((media) => media.kind !== 'audio'),
    openVisit: () => navigate(buildVisitPath(visit))
  }
}

export function OpenVisitCard ({ visit, now }) {
  const styles = useStyles()
  const { horseName, clientAndYard, byline, mediaList, picture, openVisit } = useVisitRow(visit)

  return (
    <Touchable isFilled onPress={openVisit} style={styles.card}>
      <View style={styles.legend}>
        <View style={styles.liveDot} />
        <Text variant='label' color='accent' numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          In progress · {formatElapsedTime(Math.max(now - visit.startedAt, 0))}
        </Text>
      </View>
      {picture ? <MediaThumbnail media={picture} size={72} /> : <Initials name={horseName} size={72} />}
      <View style={styles.text}>
        <Text variant='name' numberOfLines={2}>{horseName}</Text>
        <Text variant='detail' color='textSecondary' numberOfLines={2}>{clientAndYard}</Text>
        <Text variant='mono' color='textSecondary'>
          {joinParts([formatVisitTime(visit, visit.startedAt), describeMediaCounts(mediaList), byline])}
        </Text>
      </View>
      <Icon icon={ChevronRight} />
    </Touchable>
  )
}

export const FinishedVisitRow = memo(function FinishedVisitRow ({ visit, hasDivider }) {
  const styles = useStyles()
  const { horseName, clientAndYard, byline, picture, openVisit } = useVisitRow(visit)
  const hasTags = hasVisitTags(visit)
  const hasEndTime = visit.endedAt !== null
  const remark = joinParts([byline, describeLateWriteUp(visit), !hasEndTime && 'Closed automatically'])
  const times = hasEndTime ? describeStoredTimes(visit) : formatVisitTime(visit, visit.startedAt)
  const isWideScreen = useWindowDimensions().width >= MIN_WIDE_SCREEN_WIDTH

  return (
    <ListRow
      title={horseName}
      subtitle={hasTags ? null : clientAndYard}
      leading={picture ? <MediaThumbnail media={picture} size={56} /> : <Initials name={horseName} size={56} />}
      detail={isWideScreen && times}
      hasDivider={hasDivider}
      onPress={openVisit}
    >
      {hasTags && <VisitTags visit={visit} maxCount={2} style={styles.tags} />}
      {!isWideScreen && <Text variant='mono' color='textSecondary'>{times}</Text>}
      {Boolean(remark) && <Text variant='caption' color='textSecondary'>{remark}</Text>}
    </ListRow>
  )
})

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.xl,
    padding: SPACING.md + 2,
    paddingTop: SPACING.lg + 2,
    borderWidth: 1,
    borderColor: colors.border
  },
  legend: {
    position: 'absolute',
    top: -SPACING.sm,
    left: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 6,
    backgroundColor: colors.background
  },
  liveDot: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.accent },
  text: { flex: 1, gap: 2 },
  tags: { marginTop: 2 }
}))
