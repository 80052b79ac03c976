import { useState } from 'react'

import ActionMenu from '@/components/common/ActionMenu'
import AppBarButton from '@/components/common/AppBarButton'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import CancelSaleSheet from '@/components/sales/CancelSaleSheet'
import PlanTemplateSheet from '@/components/sales/PlanTemplateSheet'
import { useConfirmSale } from '@/hooks/api/sales'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { PaymentPlanDetail } from '@/services/generated/api.schemas'
import { getUnitName } from '@/utils/unitNames'

interface PlanActionsProps {
  plan: PaymentPlanDetail
}

const PlanActions = ({ plan }: PlanActionsProps) => {
  const navigation = useAppNavigation()
  const confirmation = useConfirmSale()
  const [action, setAction] = useState<'confirm' | 'template' | 'cancel' | null>(null)
  const closeAction = () => setAction(null)
  const isOpen = !plan.end_date
  return (
    <>
      {isOpen && (
        <AppBarButton
          icon="pencil-outline"
          label={t('sales.edit')}
          onPress={() => navigation.navigate('EditPaymentPlan', { id: plan.id })}
        />
      )}
      <ActionMenu
        title={getUnitName(plan)}
        actions={[
          plan.status === 'reserved' && {
            label: t('sales.confirm'),
            icon: 'check-decagram-outline',
            onPress: () => setAction('confirm'),
          },
          { label: t('sales.templates.save'), icon: 'content-copy', onPress: () => setAction('template') },
          isOpen && {
            label: t('sales.cancellation.title'),
            icon: 'cancel',
            isDestructive: true,
            onPress: () => setAction('cancel'),
          },
        ]}
      />
      {action === 'confirm' && (
        <ConfirmDialog
          title={getUnitName(plan)}
          message={t('sales.confirmMessage')}
          confirmLabel={t('sales.confirm')}
          onConfirm={() => confirmation.mutateAsync(plan.id)}
          onClose={closeAction}
        />
      )}
      {action === 'template' && <PlanTemplateSheet planId={plan.id} onClose={closeAction} />}
      {action === 'cancel' && <CancelSaleSheet plan={plan} onClose={closeAction} />}
    </>
  )
}

export default PlanActions
