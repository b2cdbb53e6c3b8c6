import { useState } from 'react'
import { RefreshControl } from 'react-native'

import { useTheme } from '#styles/theme.js'

// Returns a scroll view's refreshControl, which spins until the promise from onRefresh() settles.
export function useRefreshControl (onRefresh) {
  const { colors } = useTheme()
  const [isRefreshing, setIsRefreshing] = useState(false)
  if (!onRefresh) return undefined

  async function handleRefresh () {
    setIsRefreshing(true)
    try {
      await onRefresh()
    } finally {
      setIsRefreshing(false)
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  )
}
