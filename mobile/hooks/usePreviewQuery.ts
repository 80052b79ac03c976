import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query'

import { useApiQuery } from '@/hooks/useApiQuery'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'
import type { RequestOptions } from '@/services/httpClient'
import { requireValue } from '@/utils/requireValue'

/** Asks the server what a form would do, once typing pauses. `body` is null while the form is incomplete. */
export const usePreviewQuery = <Body, Data>(
  name: string,
  body: Body | null,
  fetchPreview: (body: Body, options: RequestOptions) => Promise<Data>,
): UseQueryResult<Data> => {
  const settledBody = useDebouncedValue(body)
  return useApiQuery(
    ['preview', name, settledBody],
    (options) => fetchPreview(requireValue(settledBody, 'body'), options),
    {
      enabled: settledBody !== null,
      placeholderData: settledBody === null ? undefined : keepPreviousData,
      staleTime: 0,
      gcTime: 0,
    },
  )
}
