import { type QueryKey, useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query'
import { use } from 'react'

import { ScreenFocusContext } from '@/context/ScreenFocusContext'
import { useRequestContext } from '@/hooks/useRequestContext'
import type { RequestOptions } from '@/services/httpClient'

/** Reads from the API as the active membership. `fetchData` must pass its `options` to the generated function. */
export const useApiQuery = <Data>(
  key: QueryKey,
  fetchData: (options: RequestOptions) => Promise<Data>,
  queryOptions?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> => {
  const { keyPrefix, headers } = useRequestContext()
  return useQuery({
    queryKey: [...keyPrefix, ...key],
    queryFn: () => fetchData({ headers }),
    subscribed: use(ScreenFocusContext),
    ...queryOptions,
  })
}
