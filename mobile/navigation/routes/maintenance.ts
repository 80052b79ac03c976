import type { WorkOrderScope } from '@/hooks/api/maintenance'
import type { RouteTable } from '@/navigation/types'
import CompleteWorkScreen from '@/screens/maintenance/CompleteWorkScreen'
import JobsScreen from '@/screens/maintenance/JobsScreen'
import MaintenanceScreen from '@/screens/maintenance/MaintenanceScreen'
import NewWorkOrderScreen from '@/screens/maintenance/NewWorkOrderScreen'
import RequestsScreen from '@/screens/maintenance/RequestsScreen'
import WorkOrderScreen from '@/screens/maintenance/WorkOrderScreen'

export type MaintenanceParams = {
  Maintenance: WorkOrderScope | undefined
  Requests: undefined
  Jobs: undefined
  NewWorkOrder: WorkOrderScope | undefined
  WorkOrder: { id: string }
  CompleteWork: { id: string }
}

export const maintenanceRoutes: RouteTable<MaintenanceParams> = {
  Maintenance: { component: MaintenanceScreen, path: 'maintenance' },
  Requests: { component: RequestsScreen, path: 'requests' },
  Jobs: { component: JobsScreen, path: 'jobs' },
  NewWorkOrder: { component: NewWorkOrderScreen, path: 'work-orders/new', presentation: 'form' },
  WorkOrder: { component: WorkOrderScreen, path: 'work-orders/:id', recordType: 'work_order' },
  CompleteWork: { component: CompleteWorkScreen, path: 'work-orders/:id/complete', presentation: 'form' },
}
