import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query'
import { useRef } from 'react'

import { useAdapters } from '@/context/AdaptersContext'
import { useRequestContext } from '@/hooks/useRequestContext'
import type { RequestOptions } from '@/services/httpClient'
import { invalidateMembershipQueries } from '@/services/queryClient'

/**
 * The path for writes that are not queued. It adds the idempotency key, and refreshes the queries on success.
 *
 * The same variables keep their key until they succeed, so a retry after a lost response writes once.
 */
export const useApiMutation = <Result, Variables = void>(
  sendWrite: (variables: Variables, options: RequestOptions) => Promise<Result>,
  { playsHaptic = true } = {},
): UseMutationResult<Result, Error, Variables> => {
  const { device } = useAdapters()
  const {
    headers,
    keyPrefix: [, membershipId],
  } = useRequestContext()
  const queryClient = useQueryClient()
  const lastAttempt = useRef<{ json: string; key: string } | null>(null)

  return useMutation({
    mutationFn: (variables: Variables) => {
      const json = JSON.stringify([variables])
      if (lastAttempt.current?.json !== json) {
        lastAttempt.current = { json, key: device.createUuid() }
      }
      return sendWrite(variables, { headers: { ...headers, 'Idempotency-Key': lastAttempt.current.key } })
    },
    onSuccess: () => {
      lastAttempt.current = null
      if (playsHaptic) {
        device.playSuccessHaptic()
      }
      void invalidateMembershipQueries(queryClient, membershipId)
    },
  })
}
