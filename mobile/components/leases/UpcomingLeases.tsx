import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import LeaseRow from '@/components/leases/LeaseRow'
import { useLeases } from '@/hooks/api/leases'
import { t } from '@/lang/i18n'

const UpcomingLeases = ({ propertyId }: { propertyId: string }) => {
  const leases = useLeases({ property: propertyId, status: 'upcoming' }).data ?? []
  return (
    <>
      {leases.length > 0 && <SectionHeader title={t('leases.moveIns')} />}
      <RowCard>
        {leases.map((lease) => (
          <LeaseRow key={lease.id} lease={lease} />
        ))}
      </RowCard>
    </>
  )
}

export default UpcomingLeases
