import { describeDueDate, getPayerName, getStatusBadge } from '@/components/billing/billingLabels'
import ListRow from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import { usePendingBadge } from '@/hooks/usePendingWrites'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Invoice } from '@/services/generated/api.schemas'
import { formatMoney, formatShortMoney, isPositive } from '@/utils/money'
import { joinDetails } from '@/utils/text'

interface InvoiceRowProps {
  invoice: Invoice
}

const InvoiceRow = ({ invoice }: InvoiceRowProps) => {
  const navigation = useAppNavigation()
  const { amount, paid_amount, outstanding_amount, currency, days_late } = invoice
  const pendingBadge = usePendingBadge(invoice.id)
  const isOwed = isPositive(outstanding_amount)
  return (
    <ListRow
      title={getPayerName(invoice)}
      subtitle={joinDetails(
        invoice.title,
        days_late > 0 ? t('billing.daysLate', { count: days_late }) : describeDueDate(invoice.due_date),
        isOwed &&
          isPositive(paid_amount) &&
          t('billing.paidOf', {
            paid: formatShortMoney(paid_amount, currency),
            total: formatShortMoney(amount, currency),
          }),
      )}
      leading={<Tile label={invoice.unit_label} />}
      value={formatMoney(isOwed ? outstanding_amount : amount, currency)}
      badge={pendingBadge ?? getStatusBadge(invoice.status)}
      onPress={() => navigation.push('InvoiceDetail', { id: invoice.id })}
    />
  )
}

export default InvoiceRow
