import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'

import { useSession, useSessionControls } from '@/context/SessionContext'
import { useApiMutation } from '@/hooks/useApiMutation'
import type { Membership } from '@/services/generated/api.schemas'
import { listMemberships } from '@/services/generated/memberships'
import { createPortfolio } from '@/services/generated/portfolios'
import { buildAuthHeaders } from '@/services/httpClient'
import { fetchAllPages } from '@/services/pages'

// Memberships belong to the user, so the key holds no membership id.
const getMembershipsKey = (userId: string | undefined) => [userId, null, 'memberships']

export const useMemberships = () => {
  const { session } = useSessionControls()
  return useQuery({
    queryKey: getMembershipsKey(session?.user.id),
    queryFn: session
      ? () =>
          fetchAllPages((cursor) => listMemberships({ cursor }, { headers: buildAuthHeaders(session.token) }))
      : skipToken,
    meta: { isPinned: true },
  })
}

/** Returns a function that makes a membership the active one, even one that was created a moment ago. */
export const useSelectMembership = (): ((membership: Membership) => void) => {
  const session = useSession()
  const { saveSession } = useSessionControls()
  const queryClient = useQueryClient()
  return (membership) => {
    queryClient.setQueryData<Membership[]>(getMembershipsKey(session.user.id), (memberships = []) =>
      memberships.some(({ id }) => id === membership.id) ? memberships : [...memberships, membership],
    )
    saveSession({ ...session, membershipId: membership.id })
  }
}

export const useCreatePortfolio = () => useApiMutation(createPortfolio)
