import CalendarDays from 'lucide-react-native/icons/calendar-days'
import Search from 'lucide-react-native/icons/search'
import Settings from 'lucide-react-native/icons/settings'
import Users from 'lucide-react-native/icons/users'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useLocation, useNavigate } from 'react-router-native'

import { SPACING } from '#styles/spacing.js'
import { createThemedStyles } from '#styles/theme.js'
import { MAX_COMPACT_FONT_SCALE } from '#styles/typography.js'
import { Icon } from '#views/components/icon.js'
import { Text } from '#views/components/text.js'
import { Touchable } from '#views/components/touchable.js'
import { PATHS } from '#views/paths.js'

const TABS = [
  { path: PATHS.today, label: 'Today', icon: CalendarDays },
  { path: PATHS.clients, label: 'Clients', icon: Users },
  { path: PATHS.search, label: 'Search', icon: Search },
  { path: PATHS.settings, label: 'Settings', icon: Settings }
]

export function TabBar () {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const navigate = useNavigate()
  const { pathname } = useLocation()

  return (
    <View role='tablist' style={[styles.bar, { paddingBottom: Math.max(insets.bottom - SPACING.xs, 0) }]}>
      {TABS.map(({ path, label, icon }) => {
        const isSelected = path === pathname
        const color = isSelected ? 'accent' : 'textSecondary'
        return (
          <Touchable
            key={path}
            role='tab'
            aria-selected={isSelected}
            isFilled
            onPress={() => isSelected || navigate(path)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surfaceMuted
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm, paddingBottom: 5 }
}))
