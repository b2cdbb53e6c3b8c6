import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { findLatestHoofPhoto } from '#core/hooves/hoof-history.js'
import { HOOF_LABELS, HOOF_POSITIONS } from '#shared/vocabulary.js'
import { SPACING } from '#styles/spacing.js'
import { MediaThumbnail } from '#views/components/media/media-thumbnail.js'
import { Touchable } from '#views/components/touchable.js'
import { useHorseMedia } from '#views/components/visits/use-horse-history.js'
import { buildPath, PATHS } from '#views/paths.js'

// The latest photo of each hoof. Each opens that hoof's history.
export function HoofTiles ({ horse, visits }) {
  const navigate = useNavigate()
  const horseMedia = useHorseMedia(horse.id)

  return (
    <View style={styles.row}>
      {HOOF_POSITIONS.map((hoofPosition) => (
        <Touchable
          key={hoofPosition}
          isFilled
          aria-label={`${HOOF_LABELS[hoofPosition]} history`}
          onPress={() => navigate(buildPath(PATHS.hoofHistory, { horseId: horse.id, hoofPosition }))}
          style={styles.tile}
        >
          <MediaThumbnail media={findLatestHoofPhoto(visits, horseMedia, hoofPosition)} label={hoofPosition} />
        </Touchable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1 }
})
