import { useState } from 'react'

import Notice from '@/components/common/Notice'
import InviteResidentsSheet from '@/components/members/InviteResidentsSheet'
import { useUninvitedCount } from '@/hooks/api/invitations'
import { t } from '@/lang/i18n'
import type { Role } from '@/services/generated/api.schemas'
import { formatNumber } from '@/utils/numbers'

interface UninvitedNoticeProps {
  role: Role
}

const UninvitedNotice = ({ role }: UninvitedNoticeProps) => {
  const count = useUninvitedCount({ role }).data?.member_count
  const [isInviting, setIsInviting] = useState(false)
  return (
    <>
      {!!count && (
        <Notice
          icon="email-outline"
          message={t('members.invitation.readyCount', { total: formatNumber(count) })}
          action={{ label: t('members.invitation.sendEmail'), onPress: () => setIsInviting(true) }}
        />
      )}
      {isInviting && <InviteResidentsSheet role={role} onClose={() => setIsInviting(false)} />}
    </>
  )
}

export default UninvitedNotice
