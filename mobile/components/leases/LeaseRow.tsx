import ListRow from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import { describeLeaseDate, getLeaseBadge } from '@/components/leases/leaseLabels'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Lease } from '@/services/generated/api.schemas'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

interface LeaseRowProps {
  lease: Lease
  /** Leaves out the unit, which the screen already names. */
  isInUnit?: boolean
}

const LeaseRow = ({ lease, isInUnit }: LeaseRowProps) => {
  const navigation = useAppNavigation()
  return (
    <ListRow
      title={lease.tenant_name}
      subtitle={joinDetails(!isInUnit && lease.property_name, describeLeaseDate(lease))}
      leading={isInUnit ? <Tile icon="file-sign" /> : <Tile label={lease.unit_label} />}
      value={formatMoney(lease.rent, lease.currency)}
      badge={getLeaseBadge(lease)}
      onPress={() => navigation.push('LeaseDetail', { id: lease.id })}
    />
  )
}

export default LeaseRow
