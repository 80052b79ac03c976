import { focusManager, QueryClient } from '@tanstack/react-query'
import { AxiosError, isAxiosError } from 'axios'
import { AppState } from 'react-native'

import { isTransientError } from '@/services/apiErrors'

const RETRY_DELAY_MS = 500
const STALE_TIME_MS = 10_000
/** How long unused data stays readable offline. A timer cannot exceed 24 days. */
export const CACHE_LIFETIME_MS = 21 * 24 * 60 * 60_000

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'))
  return () => subscription.remove()
})

/** Retries once. After a timeout the user has waited long enough, so the screen offers the retry. */
const shouldRetry = (failureCount: number, error: unknown): boolean => {
  const isTimeout = isAxiosError(error) && error.code === AxiosError.ECONNABORTED
  return failureCount === 0 && isTransientError(error) && !isTimeout
}

export const createQueryClient = (gcTime?: number): QueryClient => {
  const options = { retry: shouldRetry, retryDelay: RETRY_DELAY_MS, networkMode: 'always', gcTime } as const
  return new QueryClient({
    defaultOptions: {
      queries: { ...options, staleTime: STALE_TIME_MS, gcTime: gcTime ?? CACHE_LIFETIME_MS },
      mutations: options,
    },
  })
}

/** Invalidates the queries of `membershipId`, and those that belong to no membership. */
export const invalidateMembershipQueries = (
  queryClient: QueryClient,
  membershipId: string | null,
): Promise<void> =>
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => !queryKey[1] || queryKey[1] === membershipId })
