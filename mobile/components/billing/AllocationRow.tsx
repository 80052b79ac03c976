import { describeDueDate, getStatusBadge } from '@/components/billing/billingLabels'
import ListRow from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import { t } from '@/lang/i18n'
import type { Allocation } from '@/services/generated/api.schemas'
import { formatMoney, isPositive } from '@/utils/money'

interface AllocationRowProps {
  allocation: Allocation
  currency: string
  onPress?: () => void
}

const AllocationRow = ({ allocation, currency, onPress }: AllocationRowProps) => {
  const isPaid = allocation.status === 'paid'
  return (
    <ListRow
      title={allocation.title}
      subtitle={
        isPositive(allocation.late_fee_amount)
          ? t('billing.payment.includesFee', { amount: formatMoney(allocation.late_fee_amount, currency) })
          : describeDueDate(allocation.due_date)
      }
      leading={
        isPaid ? <Tile icon="check" tone="success" /> : <Tile icon="circle-half-full" tone="warning" />
      }
      value={formatMoney(allocation.amount, currency)}
      badge={getStatusBadge(isPaid ? 'paid' : 'partial')}
      onPress={onPress}
    />
  )
}

export default AllocationRow
