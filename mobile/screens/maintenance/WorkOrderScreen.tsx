import QueryScreen from '@/components/common/QueryScreen'
import WorkOrderView from '@/components/maintenance/WorkOrderView'
import { useWorkOrder } from '@/hooks/api/maintenance'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const WorkOrderScreen = ({ route }: RouteProps<'WorkOrder'>) => (
  <QueryScreen title={t('maintenance.repair')} query={useWorkOrder(route.params.id)}>
    {(order) => <WorkOrderView order={order} />}
  </QueryScreen>
)

export default WorkOrderScreen
