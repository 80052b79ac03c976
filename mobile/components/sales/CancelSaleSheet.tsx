import Big from 'big.js'
import { useWatch } from 'react-hook-form'

import TransferFields from '@/components/billing/TransferFields'
import DetailRow from '@/components/common/DetailRow'
import RowCard from '@/components/common/RowCard'
import FormSheet from '@/components/forms/FormSheet'
import MoneyField from '@/components/forms/MoneyField'
import SwitchField from '@/components/forms/SwitchField'
import TextField from '@/components/forms/TextField'
import { useCancelSale } from '@/hooks/api/sales'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { CancelSaleRequest, PaymentPlanDetail } from '@/services/generated/api.schemas'
import { getToday } from '@/utils/dates'
import { formatMoney, isPositive, sumAmounts } from '@/utils/money'
import { isDecimal } from '@/utils/numbers'

interface CancelSaleSheetProps {
  plan: PaymentPlanDetail
  onClose: () => void
}

const CancelSaleSheet = ({ plan, onClose }: CancelSaleSheetProps) => {
  const cancellation = useCancelSale(plan.id)
  const today = getToday(plan.time_zone)
  const form = useAppForm<Required<CancelSaleRequest>>({
    draftKey: `cancelSale:${plan.id}`,
    defaultValues: {
      reason: '',
      kept_amount: '0',
      is_refund_paid: true,
      method: 'bank',
      date: today,
      reference: '',
    },
  })
  const { control } = form
  const [keptAmount, isRefundPaid] = useWatch({ control, name: ['kept_amount', 'is_refund_paid'] })
  const paidAmount = sumAmounts([plan.collections.collected_amount, plan.credit_amount])
  const refundAmount = isDecimal(keptAmount) ? Big(paidAmount).minus(keptAmount).toFixed() : paidAmount

  return (
    <FormSheet
      isDestructive
      title={t('sales.cancellation.title')}
      message={t('sales.cancellation.message', { amount: formatMoney(paidAmount, plan.currency) })}
      form={form}
      submitLabel={t('sales.cancellation.title')}
      onSubmit={cancellation.mutateAsync}
      onClose={onClose}
    >
      <TextField control={control} name="reason" label={t('common.form.reason')} maxLength={300} />
      <MoneyField
        control={control}
        name="kept_amount"
        label={t('sales.cancellation.keptAmount')}
        currency={plan.currency}
        range="nonNegative"
      />
      {isPositive(refundAmount) && (
        <>
          <RowCard>
            <DetailRow
              isTotal
              label={t('billing.refund.title')}
              value={formatMoney(refundAmount, plan.currency)}
            />
          </RowCard>
          <SwitchField
            control={control}
            name="is_refund_paid"
            label={t('sales.cancellation.isRefundPaid')}
            hint={t('sales.cancellation.refundHint')}
          />
          {isRefundPaid && <TransferFields control={control} maximumDate={today} />}
        </>
      )}
    </FormSheet>
  )
}

export default CancelSaleSheet
