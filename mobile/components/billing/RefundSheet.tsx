import { buildMethodOptions } from '@/components/billing/billingLabels'
import Columns from '@/components/common/Columns'
import DateField from '@/components/forms/DateField'
import FormSheet from '@/components/forms/FormSheet'
import MoneyField from '@/components/forms/MoneyField'
import SegmentedField from '@/components/forms/SegmentedField'
import TextField from '@/components/forms/TextField'
import { useRecordRefund } from '@/hooks/api/payments'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { BillingAccountDetail, PaymentMethod } from '@/services/generated/api.schemas'
import { getToday } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { showToast } from '@/utils/toast'

interface RefundSheetProps {
  account: BillingAccountDetail
  /** Refunds the deposit held instead of credit. */
  isDeposit?: boolean
  onClose: () => void
}

const RefundSheet = ({ account, isDeposit = false, onClose }: RefundSheetProps) => {
  const recordRefund = useRecordRefund(isDeposit)
  const today = getToday(account.time_zone)
  const maxAmount = isDeposit ? account.deposit_amount : account.refundable_amount
  const form = useAppForm({
    draftKey: `${isDeposit ? 'depositRefund' : 'refund'}:${account.id}`,
    defaultValues: {
      amount: maxAmount,
      date: today,
      method: 'bank' as PaymentMethod,
      reason: '',
    },
  })
  const { control } = form

  return (
    <FormSheet
      title={t(isDeposit ? 'billing.deposit.refund' : 'billing.refund.action')}
      message={t('billing.refund.message', {
        amount: formatMoney(maxAmount, account.currency),
      })}
      form={form}
      submitLabel={t('billing.refund.submit')}
      onSubmit={async (values) => {
        await recordRefund.mutateAsync({ ...values, billing_account: account.id })
        showToast(t('billing.refund.recorded'))
      }}
      onClose={onClose}
    >
      <Columns>
        <MoneyField control={control} name="amount" label={t('billing.amount')} currency={account.currency} />
        <DateField control={control} name="date" label={t('billing.date')} maximumDate={today} />
      </Columns>
      <SegmentedField
        control={control}
        name="method"
        label={t('billing.method')}
        options={buildMethodOptions()}
      />
      <TextField isOptional control={control} name="reason" label={t('common.form.reason')} maxLength={300} />
    </FormSheet>
  )
}

export default RefundSheet
