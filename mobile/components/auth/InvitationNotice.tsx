import { use } from 'react'

import Notice from '@/components/common/Notice'
import { PendingLinkContext } from '@/context/PendingLinkContext'
import { useInvitationPreview } from '@/hooks/api/invitations'
import { t } from '@/lang/i18n'
import type { RouteParams } from '@/navigation/routes'
import { getErrorMessage } from '@/services/apiErrors'

/** Tells a signed-out user about the invitation link that opened the app. */
const InvitationNotice = () => {
  const link = use(PendingLinkContext)
  const params = link?.name === 'Join' ? (link.params as RouteParams['Join']) : undefined
  const { data: invitation, error } = useInvitationPreview(params?.code ?? '')

  if (error) {
    return <Notice tone="warning" message={getErrorMessage(error)} />
  }
  return (
    invitation && (
      <Notice
        icon="email-open-outline"
        message={t('auth.invited', { name: invitation.inviter_name, portfolio: invitation.portfolio_name })}
      />
    )
  )
}

export default InvitationNotice
