import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import { listActivity } from '@/services/generated/activity'
import type {
  ListActivityParams,
  ListMembersParams,
  PatchedUpdateMemberRequest,
} from '@/services/generated/api.schemas'
import {
  addMember,
  getMember,
  listMembers,
  removeMember,
  transferOwnership,
  updateMember,
} from '@/services/generated/members'
import { leavePortfolio } from '@/services/generated/memberships'
import { getRoleRules } from '@/services/generated/roles'

export const useMembers = (params: ListMembersParams) =>
  usePagedQuery(['members', params], (cursor, options) => listMembers({ ...params, cursor }, options))

export const useMember = (id: string) => useApiQuery(['member', id], (options) => getMember(id, options))

export const useRoleRules = () => useApiQuery(['roleRules'], getRoleRules)

export const useAddMember = () => useApiMutation(addMember)

export const useUpdateMember = (id: string) =>
  useApiMutation((body: PatchedUpdateMemberRequest, options) => updateMember(id, body, options))

export const useRemoveMember = () => useApiMutation(removeMember)

export const useTransferOwnership = () => useApiMutation(transferOwnership)

export const useLeavePortfolio = () => useApiMutation(leavePortfolio)

export const useActivity = (params: ListActivityParams) =>
  usePagedQuery(['activity', params], (cursor, options) => listActivity({ ...params, cursor }, options))
