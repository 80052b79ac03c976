import Button from '@/components/common/Button'
import ListRow from '@/components/common/ListRow'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Skeleton from '@/components/common/Skeleton'
import Tile from '@/components/common/Tile'
import WorkOrderRow from '@/components/maintenance/WorkOrderRow'
import { usePermission } from '@/context/MembershipContext'
import { useWorkOrders, type WorkOrderScope } from '@/hooks/api/maintenance'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Unit } from '@/services/generated/api.schemas'

const ROW_COUNT = 3

interface UnitRepairsProps {
  unit: Unit
}

const UnitRepairs = ({ unit }: UnitRepairsProps) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_maintenance')
  const orders = useWorkOrders({ unit: unit.id, page_size: ROW_COUNT })
  const scope: WorkOrderScope = { unitId: unit.id }
  return (
    <>
      <SectionHeader
        title={t('maintenance.repairs')}
        action={
          canManage && {
            label: t('maintenance.newRequest'),
            onPress: () => navigation.push('NewWorkOrder', scope),
          }
        }
      />
      <QueryView query={orders} skeleton={<Skeleton />}>
        {(rows) => (
          <RowCard>
            {rows.map((order) => (
              <WorkOrderRow key={order.id} order={order} />
            ))}
            {rows.length === 0 && (
              <ListRow
                title={t('maintenance.emptyTitle')}
                leading={<Tile icon="wrench-outline" tone="neutral" />}
              />
            )}
            {orders.hasNextPage && (
              <Button
                variant="text"
                label={t('common.seeAll')}
                onPress={() => navigation.push('Maintenance', scope)}
              />
            )}
          </RowCard>
        )}
      </QueryView>
    </>
  )
}

export default UnitRepairs
