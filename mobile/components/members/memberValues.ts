import type {
  AddMemberRequest,
  MemberProperty,
  Membership,
  Permission,
  Role,
  RoleRules,
  Unit,
} from '@/services/generated/api.schemas'

export interface MemberValues {
  display_name: string
  email: string
  phone: string
  role: Role
  /** The edited permissions of each role. A role without an entry has its preset. */
  permissionsByRole: Partial<Record<Role, Permission[]>>
  isLimited: boolean
  properties: MemberProperty[]
  unit: Unit | null
  shouldInvite: boolean
}

export const isResidentRole = (role: Role): boolean => role === 'tenant' || role === 'unit_owner'

/** Returns the permissions that the form shows, or undefined for a role whose permissions are fixed. */
export const getChosenPermissions = (
  { role, permissionsByRole }: Pick<MemberValues, 'role' | 'permissionsByRole'>,
  rules: RoleRules,
  actor: Membership,
): Permission[] | undefined => {
  const preset = rules.presets.find((candidate) => candidate.role === role)
  if (!preset?.is_adjustable) {
    return undefined
  }
  return (
    permissionsByRole[role] ??
    preset.permissions.filter((permission) => actor.permissions.includes(permission))
  )
}

export const buildMemberRequest = (
  values: MemberValues,
  rules: RoleRules,
  actor: Membership,
): AddMemberRequest => {
  const { display_name, email, phone, role, isLimited, properties } = values
  const permissions = getChosenPermissions(values, rules, actor)
  return {
    display_name,
    email,
    phone,
    role,
    permissions,
    properties: permissions && isLimited ? properties.map(({ id }) => id) : null,
    unit: isResidentRole(role) ? values.unit?.id : undefined,
  }
}
