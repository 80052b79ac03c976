import type { Permission, PermissionPrerequisite } from '@/services/generated/api.schemas'

export const PERMISSION_GROUPS = [
  {
    name: 'properties',
    permissions: ['view_properties', 'manage_properties', 'view_leases', 'manage_leases'],
  },
  {
    name: 'money',
    permissions: ['view_billing', 'record_payments', 'manage_billing', 'view_finances', 'manage_finances'],
  },
  { name: 'maintenance', permissions: ['view_maintenance', 'manage_maintenance', 'approve_quotes'] },
  { name: 'devices', permissions: ['view_devices', 'control_devices', 'manage_devices'] },
  {
    name: 'portfolio',
    permissions: ['send_messages', 'use_assistant', 'manage_members', 'view_activity', 'manage_portfolio'],
  },
] as const

/** Granting `permission` also grants its prerequisite, and withdrawing it withdraws those that need it. */
export const togglePermission = (
  permissions: Permission[],
  permission: Permission,
  prerequisites: PermissionPrerequisite[],
): Permission[] => {
  if (permissions.includes(permission)) {
    const dependents = prerequisites
      .filter((rule) => rule.prerequisite === permission)
      .map((rule) => rule.permission)
    return permissions.filter((other) => other !== permission && !dependents.includes(other))
  }
  const required = prerequisites
    .filter((rule) => rule.permission === permission)
    .map((rule) => rule.prerequisite)
  return [...new Set([...permissions, permission, ...required])]
}
