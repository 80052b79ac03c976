import { describeDueDate, getStatusBadge } from '@/components/billing/billingLabels'
import ListRow from '@/components/common/ListRow'
import { t } from '@/lang/i18n'
import type { PreviewedInvoice } from '@/services/generated/api.schemas'
import { formatMoney, isPositive } from '@/utils/money'
import { joinDetails } from '@/utils/text'

interface PreviewedInvoiceRowProps {
  invoice: PreviewedInvoice
  currency: string
}

const PreviewedInvoiceRow = ({ invoice, currency }: PreviewedInvoiceRowProps) => (
  <ListRow
    title={invoice.title}
    subtitle={joinDetails(
      describeDueDate(invoice.due_date),
      isPositive(invoice.late_fee_amount) &&
        t('billing.payment.includesFee', { amount: formatMoney(invoice.late_fee_amount, currency) }),
    )}
    value={formatMoney(invoice.amount, currency)}
    badge={getStatusBadge(invoice.status)}
  />
)

export default PreviewedInvoiceRow
