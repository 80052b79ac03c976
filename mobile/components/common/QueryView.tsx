import type { ReactNode } from 'react'

import type { ButtonProps } from '@/components/common/Button'
import ErrorState from '@/components/common/ErrorState'
import Skeleton from '@/components/common/Skeleton'
import { isAccessDenied } from '@/services/apiErrors'

export interface QueryState<Data> {
  data: Data | undefined
  error: Error | null
  refetch: () => unknown
}

interface QueryViewProps<Data> {
  query: QueryState<Data>
  skeleton?: ReactNode
  /** An action that works without the data, offered beside the retry button. */
  errorAction?: ButtonProps | false
  children: (data: Data) => ReactNode
}

/** Cached data outlives a failed refetch, unless the server has withdrawn access to it. */
export const getVisibleData = <Data,>(query: QueryState<Data>): Data | undefined =>
  isAccessDenied(query.error) ? undefined : query.data

/** Shows a query's data, or else its loading, error, offline or access-denied state. */
const QueryView = <Data,>({
  query,
  skeleton = <Skeleton hasSummary />,
  errorAction,
  children,
}: QueryViewProps<Data>) => {
  const data = getVisibleData(query)
  if (data !== undefined) {
    return children(data)
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} secondaryAction={errorAction} />
  ) : (
    skeleton
  )
}

export default QueryView
