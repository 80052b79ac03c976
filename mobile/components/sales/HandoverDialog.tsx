import { getPayerName } from '@/components/billing/billingLabels'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import { describeTakeOver } from '@/components/properties/describeTakeOver'
import { useUnassignedAccount } from '@/hooks/api/billingAccounts'
import { useHandOverUnit } from '@/hooks/api/sales'
import { t } from '@/lang/i18n'
import type { PaymentPlanDetail } from '@/services/generated/api.schemas'
import { getUnitName } from '@/utils/unitNames'

interface HandoverDialogProps {
  plan: PaymentPlanDetail
  onClose: () => void
}

const HandoverDialog = ({ plan, onClose }: HandoverDialogProps) => {
  const handover = useHandOverUnit()
  const name = getPayerName(plan)
  const unit = getUnitName(plan)
  const takeOver = describeTakeOver(useUnassignedAccount(plan.unit, 'owner'), name)
  return (
    <ConfirmDialog
      title={unit}
      message={[t('sales.handOverMessage', { name, unit }), takeOver].filter(Boolean).join('\n\n')}
      confirmLabel={t('sales.handOver')}
      onConfirm={() => handover.mutateAsync(plan.id)}
      onClose={onClose}
    />
  )
}

export default HandoverDialog
