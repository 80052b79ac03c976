import { getPayerName } from '@/components/billing/billingLabels'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import Tile from '@/components/common/Tile'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Invoice } from '@/services/generated/api.schemas'

interface PayerCardProps {
  record: Pick<Invoice, 'billing_account' | 'payer_name' | 'property_name' | 'unit_label'>
}

/** Says whose record this is, and opens their account. */
const PayerCard = ({ record }: PayerCardProps) => {
  const navigation = useAppNavigation()
  return (
    <RowCard>
      <ListRow
        title={getPayerName(record)}
        subtitle={record.property_name}
        leading={<Tile label={record.unit_label} />}
        onPress={() => navigation.push('BillingAccount', { id: record.billing_account })}
      />
    </RowCard>
  )
}

export default PayerCard
