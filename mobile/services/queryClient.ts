import { focusManager, QueryClient } from '@tanstack/react-query'
import { AxiosError, isAxiosError } from 'axios'
import { AppState } from 'react-native'

import { isTransientError } from '@/services/apiErrors'

const RETRY_DELAY_MS = 500
const STALE_TIME_MS = 10_000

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
    defaultOptions: { queries: { ...options, staleTime: STALE_TIME_MS }, mutations: options },
  })
}
