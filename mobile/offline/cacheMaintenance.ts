import { focusManager, useQueryClient } from '@tanstack/react-query'
import { useEffect } from 'react'

import { useSessionControls } from '@/context/SessionContext'
import { useMemberships } from '@/hooks/api/portfolios'
import type { ConnectionMonitor } from '@/offline/ConnectionMonitor'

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
  const userId = useSessionControls().session?.user.id
  const memberships = useMemberships().data

  useEffect(() => {
    if (memberships) {
      const membershipIds: unknown[] = [null, ...memberships.map(({ id }) => id)]
      queryClient.removeQueries({
        queryKey: [userId],
        predicate: ({ queryKey }) => !membershipIds.includes(queryKey[1]),
      })
    }
  }, [userId, memberships, queryClient])
}
