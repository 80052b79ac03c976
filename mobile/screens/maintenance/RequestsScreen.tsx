import { RESIDENT_FILTERS } from '@/components/maintenance/workOrderFilters'
import WorkOrderList from '@/components/maintenance/WorkOrderList'
import SelfServiceScreen from '@/components/members/SelfServiceScreen'
import { useRequestLocation } from '@/hooks/api/maintenance'
import { useUnits } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const RequestsScreen = ({ navigation }: RouteProps<'Requests'>) => {
  // Caches the resident's unit, which the request form needs when it is opened offline.
  useRequestLocation({})
  const hasNoUnit = useUnits({}).data?.length === 0
  return (
    <SelfServiceScreen>
      <WorkOrderList
        filters={RESIDENT_FILTERS}
        emptyState={{ title: t('maintenance.noRequestsTitle'), message: t('maintenance.noRequests') }}
        floatingAction={
          !hasNoUnit && {
            label: t('maintenance.newRequest'),
            onPress: () => navigation.navigate('NewWorkOrder'),
          }
        }
      />
    </SelfServiceScreen>
  )
}

export default RequestsScreen
