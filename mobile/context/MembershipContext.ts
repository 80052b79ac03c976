import { createContext, use } from 'react'

import type { Membership, Permission } from '@/services/generated/api.schemas'
import { requireValue } from '@/utils/requireValue'
import { hasAccess } from '@/utils/roles'

export const MembershipContext = createContext<Membership | null>(null)

/** Returns the active membership, in a screen inside a portfolio. */
export const useMembership = (): Membership => requireValue(use(MembershipContext), 'active membership')

export const usePermission = (permission: Permission): boolean =>
  useMembership().permissions.includes(permission)

/** For a change that affects every property, which a member who is limited to some may not make. */
export const usePortfolioWidePermission = (permission: Permission): boolean =>
  hasAccess(useMembership(), { permission, needsAllProperties: true })
