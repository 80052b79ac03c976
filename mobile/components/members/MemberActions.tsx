import { useState } from 'react'

import ActionMenu from '@/components/common/ActionMenu'
import AppBarButton from '@/components/common/AppBarButton'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import { useMembership } from '@/context/MembershipContext'
import { useRemoveMember, useTransferOwnership } from '@/hooks/api/members'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { MemberDetail } from '@/services/generated/api.schemas'
import { isTeamMember } from '@/utils/roles'

/** The app bar's controls for a member whom the user may manage. */
const MemberActions = ({ member }: { member: MemberDetail }) => {
  const navigation = useAppNavigation()
  const actor = useMembership()
  const removeMember = useRemoveMember()
  const transferOwnership = useTransferOwnership()
  const [openDialog, setOpenDialog] = useState<'remove' | 'transfer' | null>(null)
  const name = member.display_name
  const hasUnits = member.units.length > 0
  const isOtherMember = member.id !== actor.id
  const canTransfer = isOtherMember && actor.role === 'owner' && member.has_login && isTeamMember(member)
  const canRemove = isOtherMember && (member.has_login || !hasUnits)

  return (
    <>
      <AppBarButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('EditMember', { id: member.id })}
      />
      <ActionMenu
        title={name}
        actions={[
          canTransfer && {
            label: t('members.transfer'),
            icon: 'crown-outline',
            onPress: () => setOpenDialog('transfer'),
          },
          canRemove && {
            label: t('members.remove'),
            icon: 'account-remove-outline',
            isDestructive: true,
            onPress: () => setOpenDialog('remove'),
          },
        ]}
      />
      {openDialog === 'remove' && (
        <ConfirmDialog
          isDestructive
          title={t('members.remove')}
          message={t(hasUnits ? 'members.removeResidentMessage' : 'members.removeMessage', { name })}
          confirmLabel={t('members.confirmRemove')}
          onConfirm={() => removeMember.mutateAsync(member.id).then(navigation.goBack)}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'transfer' && (
        <ConfirmDialog
          isDestructive
          title={t('members.transfer')}
          message={t('members.transferMessage', { name })}
          confirmLabel={t('members.confirmTransfer')}
          onConfirm={() => transferOwnership.mutateAsync(member.id)}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  )
}

export default MemberActions
