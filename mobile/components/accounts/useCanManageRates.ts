import { useMembership } from '@/context/MembershipContext'

/** A rate affects every property, so a member who is limited to some may not change one. */
export const useCanManageRates = (): boolean => {
  const { permissions, is_property_limited } = useMembership()
  return permissions.includes('manage_finances') && !is_property_limited
}
