import { notifyManager, type Query, useQueryClient } from '@tanstack/react-query'
import { useCallback, useSyncExternalStore } from 'react'

// Queries of no membership, and static ones, stay active behind every screen.
const isOnScreen = (query: Query): boolean =>
  (query.isActive() && !query.isStatic() && query.queryKey[1] !== null) ||
  query.observers.some(({ options }) => options.meta?.isOnScreen)

/** Returns the time in ms at which the oldest data on the screen was fetched, or 0 when nothing is cached. */
export const useLastUpdateTime = (): number => {
  const queryCache = useQueryClient().getQueryCache()
  const subscribe = useCallback(
    (listener: () => void) => queryCache.subscribe(notifyManager.batchCalls(listener)),
    [queryCache],
  )
  return useSyncExternalStore(subscribe, () => {
    const queries = queryCache.getAll().filter(({ state }) => state.data !== undefined)
    const screenQueries = queries.filter(isOnScreen)
    return screenQueries.length > 0
      ? Math.min(...screenQueries.map(({ state }) => state.dataUpdatedAt))
      : Math.max(0, ...queries.map(({ state }) => state.dataUpdatedAt))
  })
}
