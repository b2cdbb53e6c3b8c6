import Archive from 'lucide-react-native/icons/archive'
import Columns2 from 'lucide-react-native/icons/columns-2'
import Share from 'lucide-react-native/icons/share'
import Users from 'lucide-react-native/icons/users'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { findRecurringConditions } from '#core/conditions/recurring-conditions.js'
import { describeHorse } from '#core/horses/horse-text.js'
import { formatCount } from '#shared/format-count.js'
import { HOOF_LABELS } from '#shared/vocabulary.js'
import { SPACING } from '#styles/spacing.js'
import { Banner } from '#views/components/banner.js'
import { Button } from '#views/components/button.js'
import { useIsOwnRecord } from '#views/components/media/use-is-own-record.js'
import { TagList } from '#views/components/tag-list.js'
import { TeamSharingSwitch } from '#views/components/teams/team-sharing-switch.js'
import { Text } from '#views/components/text.js'
import { useNow } from '#views/hooks/use-now.js'
import { buildPath, PATHS } from '#views/paths.js'

import { HoofTiles } from './hoof-tiles.js'

const MAX_TAG_COUNT = 5

// visits is newest first, and complete once isLoaded.
export function HorseOverview ({ horse, visits, isLoaded }) {
  const navigate = useNavigate()
  const description = describeHorse(horse, useNow())
  const isOwnHorse = useIsOwnRecord(horse)
  const openPage = (pattern) => navigate(buildPath(pattern, { horseId: horse.id }))

  return (
    <View style={styles.overview}>
      {!isOwnHorse && (
        <Banner isInset tone='info' icon={Users}>Shared with you by your team. You can add your own visits.</Banner>
      )}
      {horse.archivedAt !== null && (
        <Banner isInset tone='info' icon={Archive}>Archived, so it’s off the due list.</Banner>
      )}
      <View style={styles.facts}>
        {description !== null && <Text variant='detail' color='textSecondary'>{description}</Text>}
        <View style={styles.tagRow}>
          {horse.tags.length > 0 && <TagList tags={horse.tags} maxCount={MAX_TAG_COUNT} style={styles.tags} />}
          <Text variant='mono' color='textSecondary' style={styles.cycle}>
            Every {horse.cycleWeeks === 1 ? 'week' : formatCount(horse.cycleWeeks, 'week')}
          </Text>
        </View>
      </View>
      {(visits.length > 0 || !isLoaded) && (
        <>
          <HoofTiles horse={horse} visits={visits} />
          {isLoaded && <RecurringNotice visits={visits} />}
          <View style={styles.buttons}>
            <Button
              variant='secondary'
              icon={Columns2}
              label='Compare videos'
              onPress={() => openPage(PATHS.compareVideos)}
              style={styles.compareButton}
            />
            <Button
              variant='secondary'
              icon={Share}
              label='Share'
              onPress={() => openPage(PATHS.createShare)}
              style={styles.shareButton}
            />
          </View>
        </>
      )}
      <TeamSharingSwitch horse={horse} style={styles.teamSwitch} />
    </View>
  )
}

function RecurringNotice ({ visits }) {
  const conditions = findRecurringConditions(visits)
  if (conditions.length === 0) return null

  return (
    <Banner isInset>
      {conditions.map(({ id, label, hoofPositions, visitCount }, index) => (
        <Text key={id} variant='detail' color='warning'>
          {index > 0 && '\n'}
          <Text variant='detailStrong' color='warning'>
            {[label, ...hoofPositions.map((position) => HOOF_LABELS[position].toLowerCase())].join(', ')}
          </Text>
          {` at the last ${visitCount} visits`}
        </Text>
      ))}
    </Banner>
  )
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.lg, paddingTop: SPACING.lg },
  facts: { gap: SPACING.sm },
  tagRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  tags: { maxWidth: '100%' },
  cycle: { paddingVertical: 3 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  compareButton: { flexGrow: 100 },
  shareButton: { flexGrow: 1 },
  teamSwitch: { marginVertical: -SPACING.md }
})
