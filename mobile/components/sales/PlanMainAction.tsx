import { useState } from 'react'

import Button from '@/components/common/Button'
import HandoverDialog from '@/components/sales/HandoverDialog'
import { isPaidInFull } from '@/components/sales/salesLabels'
import { usePermission } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { PaymentPlanDetail } from '@/services/generated/api.schemas'

interface PlanMainActionProps {
  plan: PaymentPlanDetail
}

/** Records a payment while any of the price is unpaid, and then hands the unit over. */
const PlanMainAction = ({ plan }: PlanMainActionProps) => {
  const navigation = useAppNavigation()
  const canRecord = usePermission('record_payments')
  const canManage = usePermission('manage_billing')
  const [isConfirming, setIsConfirming] = useState(false)
  if (!isPaidInFull(plan)) {
    return (
      canRecord && (
        <Button
          isCompact
          variant="outlined"
          label={t('billing.payment.record')}
          onPress={() => navigation.navigate('RecordPayment', { accountId: plan.billing_account })}
        />
      )
    )
  }
  return (
    <>
      {canManage && !plan.end_date && (
        <Button
          isCompact
          icon="key-variant"
          label={t('sales.handOver')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && <HandoverDialog plan={plan} onClose={() => setIsConfirming(false)} />}
    </>
  )
}

export default PlanMainAction
