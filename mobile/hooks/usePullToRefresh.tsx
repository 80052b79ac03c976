import { useQueryClient } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { useTheme } from '@/theme/ThemeContext'

/** Returns a `refreshControl` that refetches every query on the screen. */
export const usePullToRefresh = (): ReactElement<RefreshControlProps> => {
  const { colors } = useTheme()
  const queryClient = useQueryClient()
  const [isRefreshing, setIsRefreshing] = useState(false)

  const refreshQueries = async () => {
    setIsRefreshing(true)
    await queryClient.refetchQueries({ type: 'active' })
    setIsRefreshing(false)
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  )
}
