import { type Query, queryOptions, useQueries, useQuery } from '@tanstack/react-query'
import { use } from 'react'

import { useMembership } from '@/context/MembershipContext'
import { ScreenFocusContext } from '@/context/ScreenFocusContext'
import { type Session, useSession } from '@/context/SessionContext'
import { useMemberships } from '@/hooks/api/portfolios'
import type { BillingAccount } from '@/services/generated/api.schemas'
import { listBillingAccounts } from '@/services/generated/billing-accounts'
import { buildAuthHeaders } from '@/services/httpClient'
import { fetchAllPages, MAX_PAGE_SIZE } from '@/services/pages'

const MIN_DELAY_MS = 2_000
const RETRY_DELAY_MS = 30_000
const MAX_AGE_MS = 30 * 60_000
// After a change, 100 accounts are fetched again within 5 s, and 1,000 within 50 s.
const CHANGED_AGE_PER_ACCOUNT_MS = 50

const getRefetchDelay = ({ state }: Pick<Query<BillingAccount[]>, 'state'>): number => {
  if (state.error) {
    return RETRY_DELAY_MS
  }
  const maxAgeMs = state.isInvalidated ? (state.data?.length ?? 0) * CHANGED_AGE_PER_ACCOUNT_MS : MAX_AGE_MS
  return Math.max(MIN_DELAY_MS, state.dataUpdatedAt + maxAgeMs - Date.now())
}

const buildQueryOptions = ({ user, token }: Session, membershipId: string) =>
  queryOptions({
    queryKey: [user.id, membershipId, 'prefetchedAccounts'],
    queryFn: () =>
      fetchAllPages((cursor) =>
        listBillingAccounts(
          { cursor, page_size: MAX_PAGE_SIZE },
          { headers: buildAuthHeaders(token, membershipId) },
        ),
      ),
    // Invalidation only marks a static query, so that `getRefetchDelay` alone decides when it is fetched.
    staleTime: 'static',
    meta: { isPinned: true },
  })

/** Keeps every billing account on the phone, for each portfolio in which the user records payments. */
export const usePrefetchAccounts = (): void => {
  const session = useSession()
  const memberships = useMemberships().data ?? []
  useQueries({
    queries: memberships
      .filter(({ permissions }) => permissions.includes('record_payments'))
      .map(({ id }) => ({ ...buildQueryOptions(session, id), refetchInterval: getRefetchDelay })),
  })
}

/** Returns the active membership's accounts while `isNeeded`, if they were fetched after `minUpdateTime` (ms). */
export const usePrefetchedAccounts = (
  isNeeded: boolean,
  minUpdateTime: number,
): BillingAccount[] | undefined => {
  const options = buildQueryOptions(useSession(), useMembership().id)
  const { data, dataUpdatedAt } = useQuery({
    ...options,
    enabled: false,
    subscribed: use(ScreenFocusContext),
    meta: { ...options.meta, isOnScreen: isNeeded },
  })
  return isNeeded && dataUpdatedAt > minUpdateTime ? data : undefined
}
