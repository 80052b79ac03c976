import { useAdapters } from '@/context/AdaptersContext'
import { useApiMutation } from '@/hooks/useApiMutation'
import { useApiQuery } from '@/hooks/useApiQuery'
import type { InviteResidentsRequest, IssueInvitationRequest } from '@/services/generated/api.schemas'
import {
  acceptInvitation,
  countUninvitedResidents,
  inviteResidents,
  previewInvitation,
} from '@/services/generated/invitations'
import { issueInvitation, revokeInvitation } from '@/services/generated/members'

export const useIssueInvitation = () => {
  const { device } = useAdapters()
  // A replayed response holds no code, so each attempt takes a new key and replaces the last invitation.
  return useApiMutation(({ memberId, ...body }: IssueInvitationRequest & { memberId: string }, { headers }) =>
    issueInvitation(memberId, body, { headers: { ...headers, 'Idempotency-Key': device.createUuid() } }),
  )
}

export const useUninvitedCount = (body: InviteResidentsRequest) =>
  useApiQuery(['uninvitedCount', body], (options) => countUninvitedResidents(body, options))

export const useInviteResidents = () => useApiMutation(inviteResidents)

export const useRevokeInvitation = () => useApiMutation(revokeInvitation)

export const useInvitationPreview = (code: string) =>
  useApiQuery(['invitationPreview', code], () => previewInvitation({ invitation_token: code }), {
    enabled: code !== '',
    // Accepting uses up the code, so a refetch would fail.
    staleTime: 'static',
    gcTime: 0,
  })

export const useAcceptInvitation = () => useApiMutation(acceptInvitation)
