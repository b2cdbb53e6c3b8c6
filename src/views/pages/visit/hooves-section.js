import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectPreferences } from '#core/preferences/selectors.js'
import { describeHoof } from '#shared/visit-text.js'
import { HOOF_LABELS, HOOF_POSITIONS } from '#shared/vocabulary.js'
import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { Icon } from '#views/components/icon.js'
import { SectionLabel } from '#views/components/section-label.js'
import { Text } from '#views/components/text.js'
import { Touchable } from '#views/components/touchable.js'
import { buildVisitPath } from '#views/components/visits/visit-paths.js'
import { PATHS } from '#views/paths.js'

// The four hooves as the horse stands, fores above hinds. Each opens its shoe, measurements and symptoms.
export function HoovesSection ({ visit }) {
  const styles = useStyles()
  const navigate = useNavigate()
  const { toeLengthUnit } = useSelector(selectPreferences)

  return (
    <>
      <SectionLabel label='Shoes and measurements' />
      <View style={styles.grid}>
        {HOOF_POSITIONS.map((hoofPosition) => {
          const description = describeHoof(visit, hoofPosition, toeLengthUnit)
          return (
            <Touchable
              key={hoofPosition}
              onPress={() => navigate(buildVisitPath(visit, PATHS.visitHoof, { hoofPosition }))}
              style={styles.tile}
            >
              <View style={styles.heading}>
                <Text variant='monoStrong' style={styles.name}>{HOOF_LABELS[hoofPosition]}</Text>
                <Icon icon={ChevronRight} size={18} color='textSecondary' />
              </View>
              {description !== null && <Text variant='detail' color='textSecondary'>{description}</Text>}
            </Touchable>
          )
        })}
      </View>
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.xs,
    paddingVertical: 14,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border
  },
  heading: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 }
}))
