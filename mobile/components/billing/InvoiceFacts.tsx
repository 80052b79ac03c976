import { describeLateFeeRule } from '@/components/billing/billingLabels'
import DetailRow from '@/components/common/DetailRow'
import RowCard from '@/components/common/RowCard'
import { t } from '@/lang/i18n'
import type { InvoiceDetail } from '@/services/generated/api.schemas'
import { formatDate, formatShortDate } from '@/utils/dates'

interface InvoiceFactsProps {
  invoice: InvoiceDetail
}

const InvoiceFacts = ({ invoice }: InvoiceFactsProps) => {
  const { period_start_date, period_end_date, due_date, overdue_date, late_fee_rule } = invoice
  return (
    <RowCard>
      {period_start_date && period_end_date && (
        <DetailRow
          label={t('billing.detail.period')}
          value={`${formatShortDate(period_start_date)} – ${formatDate(period_end_date)}`}
        />
      )}
      {due_date && <DetailRow label={t('billing.detail.dueDate')} value={formatDate(due_date)} />}
      {overdue_date && <DetailRow label={t('billing.detail.overdueFrom')} value={formatDate(overdue_date)} />}
      {late_fee_rule && (
        <DetailRow
          label={t('billing.detail.lateFee')}
          value={describeLateFeeRule(late_fee_rule, invoice.currency)}
        />
      )}
      <DetailRow isCopyable label={t('billing.paymentReference')} value={invoice.payment_reference} />
    </RowCard>
  )
}

export default InvoiceFacts
