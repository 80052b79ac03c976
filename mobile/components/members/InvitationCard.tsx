import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import InvitationLinkSheet from '@/components/members/InvitationLinkSheet'
import { useIssueInvitation, useRevokeInvitation } from '@/hooks/api/invitations'
import { useChannelAvailability } from '@/hooks/api/notifications'
import { t } from '@/lang/i18n'
import type { MemberDetail } from '@/services/generated/api.schemas'
import { formatShortDate } from '@/utils/dates'
import { showErrorToast, showToast } from '@/utils/toast'

const describeInvitation = ({ invitation, status }: MemberDetail) => {
  if (!invitation) {
    return t('members.invitation.none')
  }
  const values = { date: formatShortDate(invitation.expires_at), email: invitation.sent_to_email }
  if (status === 'invitation_expired') {
    return t('members.invitation.expired', values)
  }
  return t(invitation.sent_to_email ? 'members.invitation.emailed' : 'members.invitation.shared', values)
}

/** Invites a member who has no login, or cancels their invitation. */
const InvitationCard = ({ member }: { member: MemberDetail }) => {
  const canEmail = !!useChannelAvailability().data?.email && member.email !== ''
  const emailInvitation = useIssueInvitation()
  const createLink = useIssueInvitation()
  const revokeInvitation = useRevokeInvitation()

  return (
    <Card>
      <AppText role="heading" variant="section">
        {t('members.invitation.title')}
      </AppText>
      <AppText color="textSecondary">{describeInvitation(member)}</AppText>
      {canEmail && (
        <Button
          icon="email-outline"
          label={t('members.invitation.sendEmail')}
          isLoading={emailInvitation.isPending}
          onPress={() =>
            emailInvitation
              .mutateAsync({ memberId: member.id })
              .then(() => showToast(t('auth.sent')), showErrorToast)
          }
        />
      )}
      <Button
        variant={canEmail ? 'outlined' : 'filled'}
        icon="link-variant"
        label={t('members.invitation.createLink')}
        isLoading={createLink.isPending}
        onPress={() =>
          createLink.mutateAsync({ memberId: member.id, send_email: false }).catch(showErrorToast)
        }
      />
      {member.status === 'invited' && (
        <Button
          isDestructive
          variant="text"
          label={t('members.invitation.revoke')}
          isLoading={revokeInvitation.isPending}
          onPress={() => revokeInvitation.mutateAsync(member.id).catch(showErrorToast)}
        />
      )}
      {createLink.data && (
        <InvitationLinkSheet
          invitation={createLink.data}
          memberName={member.display_name}
          onClose={createLink.reset}
        />
      )}
    </Card>
  )
}

export default InvitationCard
