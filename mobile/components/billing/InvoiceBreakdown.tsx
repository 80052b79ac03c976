import DetailRow from '@/components/common/DetailRow'
import RowCard from '@/components/common/RowCard'
import { t } from '@/lang/i18n'
import type { InvoiceDetail } from '@/services/generated/api.schemas'
import { countDays } from '@/utils/dates'
import { formatMoney, isPositive } from '@/utils/money'
import { formatPercent } from '@/utils/numbers'

interface InvoiceBreakdownProps {
  invoice: InvoiceDetail
}

const describeCharge = ({ full_day_count, period_start_date, period_end_date }: InvoiceDetail): string =>
  full_day_count && period_start_date && period_end_date
    ? t('billing.detail.prorated', {
        days: countDays(period_start_date, period_end_date) + 1,
        fullDays: full_day_count,
      })
    : t('billing.detail.charge')

const InvoiceBreakdown = ({ invoice }: InvoiceBreakdownProps) => {
  const formatAmount = (amount: string) => formatMoney(amount, invoice.currency)
  return (
    <RowCard>
      <DetailRow label={describeCharge(invoice)} value={formatAmount(invoice.charge_amount)} />
      {isPositive(invoice.tax_amount) && (
        <DetailRow
          label={t('billing.detail.tax', { percent: formatPercent(invoice.tax_percent, 4) })}
          value={formatAmount(invoice.tax_amount)}
        />
      )}
      {invoice.adjustments.map(({ id, reason, amount }) => (
        <DetailRow key={id} label={t('billing.detail.adjustment', { reason })} value={formatAmount(amount)} />
      ))}
      {isPositive(invoice.late_fee_amount) && (
        <DetailRow
          label={t('billing.detail.lateFee')}
          value={formatAmount(invoice.late_fee_amount)}
          valueColor="danger"
        />
      )}
      {invoice.is_fee_waived && (
        <DetailRow label={t('billing.detail.lateFee')} value={t('billing.detail.waived')} />
      )}
      <DetailRow isTotal label={t('billing.total')} value={formatAmount(invoice.amount)} />
    </RowCard>
  )
}

export default InvoiceBreakdown
