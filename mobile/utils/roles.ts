import type { Membership, Permission, Role } from '@/services/generated/api.schemas'

const TEAM_ROLES: Role[] = ['owner', 'manager', 'staff', 'coowner']

export interface AccessRule {
  permission: Permission
  /** Excludes members who are limited to some properties. */
  needsAllProperties?: boolean
}

export const hasAccess = (membership: Membership, { permission, needsAllProperties }: AccessRule): boolean =>
  membership.permissions.includes(permission) && !(needsAllProperties && membership.is_property_limited)

export const isTeamMember = ({ role }: { role: Role }): boolean => TEAM_ROLES.includes(role)
