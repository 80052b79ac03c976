import { type ReactNode, useState } from 'react'

import type { MenuAction } from '@/components/common/ActionMenu'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import ChangeRentSheet from '@/components/leases/ChangeRentSheet'
import EndLeaseSheet from '@/components/leases/EndLeaseSheet'
import RenewLeaseSheet from '@/components/leases/RenewLeaseSheet'
import { useCancelLease, useDeleteLease } from '@/hooks/api/leases'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { LeaseAction, type LeaseDetail } from '@/services/generated/api.schemas'

interface LeaseActions {
  /** The actions that the member may take now, the most likely one first. */
  actions: MenuAction[]
  /** The open sheet or dialog. */
  dialog: ReactNode
}

export const useLeaseActions = (lease: LeaseDetail): LeaseActions => {
  const navigation = useAppNavigation()
  const deleteDraft = useDeleteLease()
  const cancelLease = useCancelLease()
  const [dialogName, setDialogName] = useState<'rent' | 'renew' | 'end' | 'cancel' | 'delete' | null>(null)
  const onClose = () => setDialogName(null)
  const { id } = lease

  const candidates: (MenuAction & { requires: LeaseAction })[] = [
    {
      requires: 'activate',
      label: t('leases.activate.action'),
      icon: 'check-circle-outline',
      onPress: () => navigation.navigate('ActivateLease', { id }),
    },
    {
      requires: 'edit',
      label: t('leases.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EditLease', { id }),
    },
    {
      requires: 'settle',
      label: t('leases.settlement.title'),
      icon: 'cash-refund',
      onPress: () => navigation.navigate('SettleDeposit', { id }),
    },
    {
      requires: 'renew',
      label: t('leases.renew.action'),
      icon: 'autorenew',
      onPress: () => setDialogName('renew'),
    },
    { requires: 'end', label: t('leases.end.action'), icon: 'exit-run', onPress: () => setDialogName('end') },
    {
      requires: 'change_rent',
      label: t('leases.changeRent.title'),
      icon: 'trending-up',
      onPress: () => setDialogName('rent'),
    },
    {
      requires: 'cancel',
      label: t('leases.cancel'),
      icon: 'cancel',
      isDestructive: true,
      onPress: () => setDialogName('cancel'),
    },
    {
      requires: 'edit',
      label: t('leases.delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => setDialogName('delete'),
    },
  ]

  const dialogs = {
    rent: <ChangeRentSheet lease={lease} onClose={onClose} />,
    renew: <RenewLeaseSheet lease={lease} onClose={onClose} />,
    end: <EndLeaseSheet lease={lease} onClose={onClose} />,
    cancel: (
      <ConfirmDialog
        isDestructive
        title={t('leases.cancel')}
        message={t('leases.cancelMessage')}
        confirmLabel={t('units.callOff')}
        onConfirm={() => cancelLease.mutateAsync(id)}
        onClose={onClose}
      />
    ),
    delete: (
      <ConfirmDialog
        isDestructive
        title={t('leases.delete')}
        message={t('leases.deleteMessage', { name: lease.tenant_name })}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteDraft.mutateAsync(id).then(() => navigation.goBack())}
        onClose={onClose}
      />
    ),
  }
  return {
    actions: candidates.filter(({ requires }) => lease.actions.includes(requires)),
    dialog: dialogName && dialogs[dialogName],
  }
}
