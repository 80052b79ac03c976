import { describeBalance, getPayerName } from '@/components/billing/billingLabels'
import ListRow from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import { usePendingBadge } from '@/hooks/usePendingWrites'
import type { BillingAccount } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'

interface PayerRowProps {
  account: BillingAccount
  onPress?: () => void
}

const PayerRow = ({ account, onPress }: PayerRowProps) => (
  <ListRow
    title={getPayerName(account)}
    subtitle={joinDetails(account.property_name, describeBalance(account))}
    leading={<Tile label={account.unit_label} tone={account.days_late > 0 ? 'danger' : 'neutral'} />}
    badge={usePendingBadge(account.id)}
    onPress={onPress}
  />
)

export default PayerRow
