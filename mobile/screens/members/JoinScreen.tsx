import { useWatch } from 'react-hook-form'

import LinkCodeField from '@/components/auth/LinkCodeField'
import DetailRow from '@/components/common/DetailRow'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import StateView from '@/components/common/StateView'
import FormScreen from '@/components/forms/FormScreen'
import { PORTFOLIO_TILES } from '@/components/portfolios/portfolioTiles'
import { useSession } from '@/context/SessionContext'
import { useAcceptInvitation, useInvitationPreview } from '@/hooks/api/invitations'
import { useSelectMembership } from '@/hooks/api/portfolios'
import { useAppForm } from '@/hooks/useAppForm'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { getErrorMessage } from '@/services/apiErrors'

const CODE_LENGTH = 20

const JoinScreen = ({ route }: RouteProps<'Join'>) => {
  const { user } = useSession()
  const acceptInvitation = useAcceptInvitation()
  const selectMembership = useSelectMembership()
  const form = useAppForm({ draftKey: null, defaultValues: { invitation_token: route.params?.code ?? '' } })
  const code = useDebouncedValue(useWatch({ control: form.control, name: 'invitation_token' }))
  const isComplete = code.replace(/[\s-]/g, '').length >= CODE_LENGTH
  const { data: invitation, error } = useInvitationPreview(isComplete ? code : '')

  return (
    <FormScreen
      title={t('members.join.title')}
      subtitle={user.email}
      form={form}
      submitLabel={t('members.join.accept')}
      onSubmit={async (values) => selectMembership(await acceptInvitation.mutateAsync(values))}
    >
      <LinkCodeField
        control={form.control}
        name="invitation_token"
        hint={invitation ? undefined : t('members.join.hint')}
      />
      {error && !acceptInvitation.isError && <Notice tone="warning" message={getErrorMessage(error)} />}
      {invitation && (
        <>
          <StateView
            {...PORTFOLIO_TILES[invitation.portfolio_type]}
            title={invitation.portfolio_name}
            message={t('members.join.invitedBy', { name: invitation.inviter_name })}
          />
          <RowCard>
            <DetailRow label={t('members.name')} value={invitation.member_name} />
            <DetailRow label={t('members.role')} value={t(`portfolios.roles.${invitation.role}`)} />
          </RowCard>
        </>
      )}
    </FormScreen>
  )
}

export default JoinScreen
