import { useWatch } from 'react-hook-form'

import QueryScreen from '@/components/common/QueryScreen'
import RecordField from '@/components/forms/RecordField'
import SwitchField from '@/components/forms/SwitchField'
import MemberForm from '@/components/members/MemberForm'
import { isResidentRole, type MemberValues } from '@/components/members/memberValues'
import UnitAssignmentNotice from '@/components/members/UnitAssignmentNotice'
import { unitSource } from '@/components/properties/recordSources'
import { useMembership, usePermission } from '@/context/MembershipContext'
import { useIssueInvitation } from '@/hooks/api/invitations'
import { useAddMember } from '@/hooks/api/members'
import { useChannelAvailability } from '@/hooks/api/notifications'
import { useUnit } from '@/hooks/api/units'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { AddMemberRequest, Role, Unit } from '@/services/generated/api.schemas'
import { showErrorToast } from '@/utils/toast'

interface NewMemberFormProps {
  defaultRole: Role
  defaultUnit: Unit | null
}

const NewMemberForm = ({ defaultRole, defaultUnit }: NewMemberFormProps) => {
  const navigation = useAppNavigation()
  const actor = useMembership()
  const canAssignUnits = usePermission('manage_properties')
  const channels = useChannelAvailability().data
  const addMember = useAddMember()
  const issueInvitation = useIssueInvitation()
  const form = useAppForm<MemberValues>({
    draftKey: `invitedMember:${defaultRole}:${defaultUnit?.id}`,
    defaultValues: {
      display_name: '',
      email: '',
      phone: '',
      role: defaultRole,
      permissionsByRole: {},
      isLimited: actor.is_property_limited,
      properties: [],
      unit: defaultUnit,
      shouldInvite: true,
    },
  })
  const [role, unit, email, shouldInvite] = useWatch({
    control: form.control,
    name: ['role', 'unit', 'email', 'shouldInvite'],
  })
  const canEmail = !!channels?.email && email.trim() !== ''

  const saveMember = async (body: AddMemberRequest) => {
    const { id } = await addMember.mutateAsync(body)
    if (canEmail && shouldInvite) {
      // The member exists by now, so a failed invitation is retried from their own screen.
      await issueInvitation.mutateAsync({ memberId: id }).catch(showErrorToast)
    }
    navigation.replace('MemberDetail', { id })
  }
  return (
    <MemberForm
      title={t('members.add')}
      form={form}
      submitLabel={t(canEmail && shouldInvite ? 'members.addAndInvite' : 'members.add')}
      onSubmit={saveMember}
    >
      {isResidentRole(role) && canAssignUnits && (
        <RecordField
          isOptional
          control={form.control}
          name="unit"
          label={t('members.unit')}
          source={unitSource}
          params={{}}
        />
      )}
      {isResidentRole(role) && unit && <UnitAssignmentNotice unit={unit} role={role} />}
      {canEmail && (
        <SwitchField control={form.control} name="shouldInvite" label={t('members.invitation.sendEmail')} />
      )}
    </MemberForm>
  )
}

const NewUnitMember = ({ unitId, role }: { unitId: string; role: Role }) => (
  <QueryScreen title={t('members.add')} query={useUnit(unitId)}>
    {(unit) => <NewMemberForm defaultRole={role} defaultUnit={unit} />}
  </QueryScreen>
)

const NewMemberScreen = ({ route }: RouteProps<'NewMember'>) => {
  const { role = 'tenant', unit } = route.params ?? {}
  return unit ? (
    <NewUnitMember unitId={unit} role={role} />
  ) : (
    <NewMemberForm defaultRole={role} defaultUnit={null} />
  )
}

export default NewMemberScreen
