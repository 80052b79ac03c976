import { use, useMemo } from 'react'

import { MembershipContext } from '@/context/MembershipContext'
import { useSessionControls } from '@/context/SessionContext'
import { buildAuthHeaders } from '@/services/httpClient'

interface RequestContext {
  /** The start of every query key, so that no user or membership reads another's cache. */
  keyPrefix: [userId: string | null, membershipId: string | null]
  headers: Record<string, string>
}

export const useRequestContext = (): RequestContext => {
  const { session } = useSessionControls()
  const membershipId = use(MembershipContext)?.id
  return useMemo(
    () => ({
      keyPrefix: [session?.user.id ?? null, membershipId ?? null],
      headers: session ? buildAuthHeaders(session.token, membershipId) : {},
    }),
    [session, membershipId],
  )
}
