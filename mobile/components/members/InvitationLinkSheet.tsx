import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import DetailRow from '@/components/common/DetailRow'
import RowCard from '@/components/common/RowCard'
import Sheet from '@/components/common/Sheet'
import { useAdapters } from '@/context/AdaptersContext'
import { useMembership } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import type { IssuedInvitation } from '@/services/generated/api.schemas'
import { formatShortDate } from '@/utils/dates'
import { showErrorToast } from '@/utils/toast'

interface InvitationLinkSheetProps {
  invitation: IssuedInvitation
  memberName: string
  onClose: () => void
}

const InvitationLinkSheet = ({ invitation, memberName, onClose }: InvitationLinkSheetProps) => {
  const { sharing } = useAdapters()
  const { portfolio_name } = useMembership()
  const message = t('members.invitation.shareMessage', {
    portfolio: portfolio_name,
    url: invitation.url ?? '',
  })

  return (
    <Sheet
      layout="form"
      title={t('members.invitation.title')}
      onClose={onClose}
      footer={
        <Button
          icon="share-variant-outline"
          label={t('members.invitation.share')}
          onPress={() => sharing.shareText(message).catch(showErrorToast)}
        />
      }
    >
      <AppText color="textSecondary">
        {t('members.invitation.linkWarning', {
          name: memberName,
          date: formatShortDate(invitation.expires_at),
        })}
      </AppText>
      <RowCard>
        <DetailRow
          isCopyable
          label={t('members.invitation.code')}
          value={invitation.invitation_token ?? ''}
        />
      </RowCard>
    </Sheet>
  )
}

export default InvitationLinkSheet
