import { useApiMutation } from '@/hooks/useApiMutation'
import { usePagedQuery } from '@/hooks/usePagedQuery'
import type { ListMembersParams } from '@/services/generated/api.schemas'
import { addMember, listMembers } from '@/services/generated/members'

export const useMembers = (params: ListMembersParams) =>
  usePagedQuery(['members', params], (cursor, options) => listMembers({ ...params, cursor }, options))

export const useAddMember = () => useApiMutation(addMember)
