import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import LeaseRow from '@/components/leases/LeaseRow'
import { useMembership, usePermission } from '@/context/MembershipContext'
import { useLeases } from '@/hooks/api/leases'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Unit } from '@/services/generated/api.schemas'

const VISIBLE_LEASE_COUNT = 5

const UnitLeases = ({ unit }: { unit: Unit }) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_leases')
  const isRental = useMembership().portfolio_type === 'rental'
  const leases = useLeases({ unit: unit.id, page_size: VISIBLE_LEASE_COUNT }).data
  const offersLease = canManage && (isRental || !!unit.tenant_member)
  if (!leases || (leases.length === 0 && !offersLease)) {
    return null
  }
  return (
    <>
      <SectionHeader
        title={t('leases.title')}
        action={
          canManage && {
            label: t('leases.add'),
            onPress: () => navigation.navigate('NewLease', { unitId: unit.id }),
          }
        }
      />
      <RowCard>
        {leases.map((lease) => (
          <LeaseRow key={lease.id} isInUnit lease={lease} />
        ))}
        {leases.length === 0 && (
          <ListRow
            title={t('leases.emptyTitle')}
            subtitle={t('leases.empty')}
            leading={<Tile icon="file-sign" tone="neutral" />}
          />
        )}
      </RowCard>
    </>
  )
}

export default UnitLeases
