import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { use } from 'react'

import { ScreenFocusContext } from '@/context/ScreenFocusContext'
import { useRequestContext } from '@/hooks/useRequestContext'
import type { RequestOptions } from '@/services/httpClient'
import { getNextCursor, type Page } from '@/services/pages'

/** A list query whose `data` holds the rows of every loaded page. */
export type PagedQuery<Row> = UseInfiniteQueryResult<Row[]>

const selectRows = <Row>(data: InfiniteData<Page<Row>>): Row[] => data.pages.flatMap((page) => page.results)

export const usePagedQuery = <Row>(
  key: QueryKey,
  fetchPage: (cursor: string | undefined, options: RequestOptions) => Promise<Page<Row>>,
  queryOptions?: { enabled?: boolean; refetchInterval?: number },
): PagedQuery<Row> => {
  const { keyPrefix, headers } = useRequestContext()
  return useInfiniteQuery({
    queryKey: [...keyPrefix, ...key],
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined, { headers }),
    initialPageParam: '',
    getNextPageParam: getNextCursor,
    select: selectRows<Row>,
    subscribed: use(ScreenFocusContext),
    ...queryOptions,
  })
}
