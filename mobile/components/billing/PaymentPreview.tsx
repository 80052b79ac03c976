import AllocationRow from '@/components/billing/AllocationRow'
import DetailRow from '@/components/common/DetailRow'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Skeleton from '@/components/common/Skeleton'
import { usePaymentPreview } from '@/hooks/api/payments'
import { t } from '@/lang/i18n'
import { getErrorMessage, isNetworkError } from '@/services/apiErrors'
import type { RecordPaymentRequest } from '@/services/generated/api.schemas'
import { formatMoney, isPositive } from '@/utils/money'

interface PaymentPreviewProps {
  payment: RecordPaymentRequest
}

const PaymentPreview = ({ payment }: PaymentPreviewProps) => {
  const { data: preview, error } = usePaymentPreview(payment)
  if (error) {
    return isNetworkError(error) ? (
      <Notice tone="neutral" message={t('billing.payment.previewUnavailable')} />
    ) : (
      <Notice tone="warning" message={getErrorMessage(error)} />
    )
  }
  if (!preview) {
    return <Skeleton rowCount={2} />
  }
  const { currency, credit_amount } = preview
  return (
    <>
      {preview.is_duplicate && <Notice tone="warning" message={t('billing.payment.duplicate')} />}
      <SectionHeader title={t('billing.payment.covers')} />
      <RowCard>
        {preview.allocations.map((allocation) => (
          <AllocationRow key={allocation.invoice} allocation={allocation} currency={currency} />
        ))}
        {isPositive(credit_amount) && (
          <DetailRow
            label={t('billing.payment.keptAsCredit')}
            value={formatMoney(credit_amount, currency)}
            valueColor="success"
          />
        )}
        <DetailRow label={t('billing.leftToPay')} value={formatMoney(preview.balance_due, currency)} />
      </RowCard>
    </>
  )
}

export default PaymentPreview
