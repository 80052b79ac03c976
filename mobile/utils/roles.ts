import type { Role } from '@/services/generated/api.schemas'

const TEAM_ROLES: Role[] = ['owner', 'manager', 'staff', 'coowner']

export const isTeamMember = ({ role }: { role: Role }): boolean => TEAM_ROLES.includes(role)
