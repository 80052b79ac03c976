import RowCard from '@/components/common/RowCard'
import QueuedWriteRow from '@/components/offline/QueuedWriteRow'
import { useMembership } from '@/context/MembershipContext'
import { usePendingWrites } from '@/hooks/usePendingWrites'
import { useAppNavigation } from '@/navigation/useAppNavigation'

interface PendingWritesProps {
  /** One of a write's `recordIds`. A list of new records can use a constant, such as 'workOrders'. */
  recordId: string
}

/** A card of the active membership's unsent writes for one record. It renders nothing without any. */
const PendingWrites = ({ recordId }: PendingWritesProps) => {
  const navigation = useAppNavigation()
  const membership = useMembership()
  const writes = usePendingWrites(recordId).filter(({ membershipId }) => membershipId === membership.id)
  return (
    <RowCard>
      {writes.map((write) => (
        <QueuedWriteRow key={write.id} write={write} onPress={() => navigation.navigate('WriteQueue')} />
      ))}
    </RowCard>
  )
}

export default PendingWrites
