import { createContext, use } from 'react'

import type { Membership, Permission } from '@/services/generated/api.schemas'
import { requireValue } from '@/utils/requireValue'

export const MembershipContext = createContext<Membership | null>(null)

/** Returns the active membership, in a screen inside a portfolio. */
export const useMembership = (): Membership => requireValue(use(MembershipContext), 'active membership')

export const usePermission = (permission: Permission): boolean =>
  useMembership().permissions.includes(permission)
