import { notifyManager, useQueryClient } from '@tanstack/react-query'
import { useCallback, useSyncExternalStore } from 'react'

/** Returns the time in ms at which the oldest data on the screen was fetched, or 0 when nothing is cached. */
export const useLastUpdateTime = (): number => {
  const queryCache = useQueryClient().getQueryCache()
  const subscribe = useCallback(
    (listener: () => void) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  )
  return useSyncExternalStore(subscribe, () => {
    const queries = queryCache.getAll().filter(({ state }) => state.data !== undefined)
    const screenQueries = queries.filter(
      (query) => query.isActive() && !query.isStatic() && !query.meta?.isPinned,
    )
    return screenQueries.length > 0
      ? Math.min(...screenQueries.map(({ state }) => state.dataUpdatedAt))
      : Math.max(0, ...queries.map(({ state }) => state.dataUpdatedAt))
  })
}
