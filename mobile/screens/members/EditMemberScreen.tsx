import Notice from '@/components/common/Notice'
import QueryScreen from '@/components/common/QueryScreen'
import MemberForm from '@/components/members/MemberForm'
import type { MemberValues } from '@/components/members/memberValues'
import { useMember, useUpdateMember } from '@/hooks/api/members'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { AddMemberRequest, MemberDetail } from '@/services/generated/api.schemas'
import { showToast } from '@/utils/toast'

const EditMemberForm = ({ member }: { member: MemberDetail }) => {
  const navigation = useAppNavigation()
  const updateMember = useUpdateMember(member.id)
  const form = useAppForm<MemberValues>({
    draftKey: `member:${member.id}`,
    defaultValues: {
      display_name: member.display_name,
      email: member.email,
      phone: member.phone,
      role: member.role,
      permissionsByRole: { [member.role]: member.permissions },
      isLimited: member.properties !== null,
      properties: [...(member.properties ?? [])],
      unit: null,
      shouldInvite: false,
    },
  })

  const saveMember = async (body: AddMemberRequest) => {
    await updateMember.mutateAsync(body)
    showToast(t('common.saved'))
    navigation.goBack()
  }
  return (
    <MemberForm title={t('members.edit')} form={form} submitLabel={t('common.save')} onSubmit={saveMember}>
      {member.status === 'invited' && <Notice message={t('members.invitation.editWarning')} />}
    </MemberForm>
  )
}

const EditMemberScreen = ({ route }: RouteProps<'EditMember'>) => (
  <QueryScreen title={t('members.edit')} query={useMember(route.params.id)}>
    {(member) => <EditMemberForm member={member} />}
  </QueryScreen>
)

export default EditMemberScreen
