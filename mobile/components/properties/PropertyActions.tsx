import { useState } from 'react'

import RentLateFeeSheet from '@/components/billing/RentLateFeeSheet'
import ActionMenu from '@/components/common/ActionMenu'
import AppBarButton from '@/components/common/AppBarButton'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import { usePermission } from '@/context/MembershipContext'
import { useArchiveProperty, useDeleteProperty, useRestoreProperty } from '@/hooks/api/properties'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Property } from '@/services/generated/api.schemas'

type Change = 'archive' | 'restore' | 'delete'

interface PropertyActionsProps {
  property: Property
}

const PropertyActions = ({ property }: PropertyActionsProps) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_properties')
  const canBill = usePermission('manage_billing')
  const mutations = {
    archive: useArchiveProperty(),
    restore: useRestoreProperty(),
    delete: useDeleteProperty(),
  }
  const [pendingChange, setPendingChange] = useState<Change | null>(null)
  const [isSettingLateFee, setIsSettingLateFee] = useState(false)
  const { id } = property
  const isActive = !property.archived_at

  const applyChange = async (change: Change) => {
    await mutations[change].mutateAsync(id)
    if (change === 'delete') {
      navigation.goBack()
    }
  }

  return (
    <>
      {canManage && (
        <AppBarButton
          icon="pencil-outline"
          label={t('properties.edit')}
          onPress={() => navigation.navigate('EditProperty', { id })}
        />
      )}
      <ActionMenu
        title={property.name}
        actions={[
          canManage && {
            label: t('units.add'),
            icon: 'view-grid-plus-outline',
            onPress: () => navigation.navigate('AddUnits', { propertyId: id }),
          },
          canManage && {
            label: t('units.addOne'),
            icon: 'door',
            onPress: () => navigation.navigate('NewUnit', { propertyId: id }),
          },
          canBill &&
            isActive && {
              label: t('charges.add'),
              icon: 'calendar-sync-outline',
              onPress: () => navigation.navigate('NewCharge', { propertyId: id }),
            },
          canBill &&
            isActive && {
              label: t('charges.increase.title'),
              icon: 'trending-up',
              onPress: () => navigation.navigate('RaiseRents', { propertyId: id }),
            },
          canBill &&
            isActive && {
              label: t('charges.lateFee.setForAll'),
              icon: 'clock-alert-outline',
              onPress: () => setIsSettingLateFee(true),
            },
          canManage &&
            isActive && {
              label: t('properties.changes.archive'),
              icon: 'archive-outline',
              onPress: () => setPendingChange('archive'),
            },
          canManage &&
            !isActive && {
              label: t('properties.changes.restore'),
              icon: 'archive-arrow-up-outline',
              onPress: () => setPendingChange('restore'),
            },
          canManage && {
            label: t('properties.changes.delete'),
            icon: 'delete-outline',
            isDestructive: true,
            onPress: () => setPendingChange('delete'),
          },
        ]}
      />
      {isSettingLateFee && (
        <RentLateFeeSheet property={property} onClose={() => setIsSettingLateFee(false)} />
      )}
      {pendingChange && (
        <ConfirmDialog
          title={t(`properties.changeTitles.${pendingChange}`, { name: property.name })}
          message={t(`properties.changeEffects.${pendingChange}`)}
          confirmLabel={t(`properties.changes.${pendingChange}`)}
          isDestructive={pendingChange === 'delete'}
          onConfirm={() => applyChange(pendingChange)}
          onClose={() => setPendingChange(null)}
        />
      )}
    </>
  )
}

export default PropertyActions
