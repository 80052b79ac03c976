import { focusManager, type QueryFilters, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useAdapters } from '@/context/AdaptersContext'
import { useSessionControls } from '@/context/SessionContext'
import { useMemberships } from '@/hooks/api/portfolios'
import type { ConnectionMonitor } from '@/offline/ConnectionMonitor'
import { showErrorToast } from '@/utils/toast'

const REFETCH_INTERVAL_MS = 60_000

/** Refetches the visible queries on reconnect and, since events can be lost, periodically. */
export const useQueryRefresh = (connection: ConnectionMonitor): void => {
  const queryClient = useQueryClient()

  useEffect(() => {
    const refetchStaleQueries = () => {
      if (focusManager.isFocused()) {
        void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false })
      }
    }
    const timer = setInterval(refetchStaleQueries, REFETCH_INTERVAL_MS)
    const removeListener = connection.addResumeListener(refetchStaleQueries)
    return () => {
      clearInterval(timer)
      removeListener()
    }
  }, [connection, queryClient])
}

/** Removes the cached data of portfolios that the user has left or was removed from. */
export const useMembershipCacheCleanup = (): void => {
  const queryClient = useQueryClient()
  const { photos } = useAdapters()
  const userId = useSessionControls().session?.user.id
  const memberships = useMemberships().data

  useEffect(() => {
    if (memberships) {
      const membershipIds: unknown[] = [null, ...memberships.map(({ id }) => id)]
      const filters: QueryFilters = {
        queryKey: [userId],
        predicate: ({ queryKey }) => !membershipIds.includes(queryKey[1]),
      }
      if (queryClient.getQueriesData(filters).length > 0) {
        queryClient.removeQueries(filters)
        photos.clearCache().catch(showErrorToast)
      }
    }
  }, [userId, memberships, queryClient, photos])
}
