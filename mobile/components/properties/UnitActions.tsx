import { useState } from 'react'

import ActionMenu, { type MenuAction } from '@/components/common/ActionMenu'
import AppBarButton from '@/components/common/AppBarButton'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import { useDeleteUnit } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { PayerRole, type Unit } from '@/services/generated/api.schemas'
import { getUnitName } from '@/utils/unitNames'

interface UnitActionsProps {
  unit: Unit
}

const UnitActions = ({ unit }: UnitActionsProps) => {
  const navigation = useAppNavigation()
  const deleteUnit = useDeleteUnit()
  const [isDeleting, setIsDeleting] = useState(false)
  const { id } = unit
  const name = getUnitName(unit)

  const payerActions = Object.values(PayerRole).map((role): MenuAction => ({
    label: t(unit[`${role}_member`] ? `units.changePayer.${role}` : `units.addPayer.${role}`),
    icon: role === 'tenant' ? 'account-switch-outline' : 'account-key-outline',
    onPress: () => navigation.navigate('ChangePayer', { id, role }),
  }))
  const confirmDeletion = async () => {
    await deleteUnit.mutateAsync(id)
    navigation.goBack()
  }

  return (
    <>
      <AppBarButton
        icon="pencil-outline"
        label={t('units.edit')}
        onPress={() => navigation.navigate('EditUnit', { id })}
      />
      <ActionMenu
        title={name}
        actions={[
          ...payerActions,
          {
            label: t('units.delete'),
            icon: 'delete-outline',
            isDestructive: true,
            onPress: () => setIsDeleting(true),
          },
        ]}
      />
      {isDeleting && (
        <ConfirmDialog
          isDestructive
          title={t('units.delete')}
          message={t('units.deleteMessage', { name })}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  )
}

export default UnitActions
