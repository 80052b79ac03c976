import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import Tile from '@/components/common/Tile'
import { describeLeaseDate, getLeaseBadge } from '@/components/leases/leaseLabels'
import { useLeases } from '@/hooks/api/leases'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { ListLeasesParams } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

interface LeaseLinksProps {
  title: string
  filter?: ListLeasesParams
}

/** The rows that lead from another screen to the leases that match `filter`. */
const LeaseLinks = ({ title, filter = {} }: LeaseLinksProps) => {
  const navigation = useAppNavigation()
  return (
    <RowCard>
      {useLeases(filter).data?.map((lease) => (
        <ListRow
          key={lease.id}
          title={title}
          subtitle={joinDetails(getUnitName(lease), describeLeaseDate(lease) ?? getLeaseBadge(lease).label)}
          leading={<Tile icon="file-sign" />}
          onPress={() => navigation.push('LeaseDetail', { id: lease.id })}
        />
      ))}
    </RowCard>
  )
}

export default LeaseLinks
