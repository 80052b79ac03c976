import { useState } from 'react'

import Screen from '@/components/common/Screen'
import { ALL_FILTER, TEAM_FILTERS } from '@/components/maintenance/workOrderFilters'
import WorkOrderList from '@/components/maintenance/WorkOrderList'
import PropertyFilterButton from '@/components/properties/PropertyFilterButton'
import { useMembership, usePermission } from '@/context/MembershipContext'
import { useRequestLocation } from '@/hooks/api/maintenance'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { Property } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'

const MaintenanceScreen = ({ route, navigation }: RouteProps<'Maintenance'>) => {
  const membership = useMembership()
  const canManage = usePermission('manage_maintenance')
  const [property, setProperty] = useState<Property | null>(null)
  const { unitId, propertyId } = route.params ?? {}
  const hasRouteScope = !!(unitId ?? propertyId)
  const scope = { unitId, propertyId: propertyId ?? property?.id }
  const location = useRequestLocation(scope, hasRouteScope).data
  const subtitle = hasRouteScope
    ? joinDetails(location?.property?.name, unitId && location?.unit?.label)
    : (property?.name ?? membership.portfolio_name)

  return (
    <Screen
      title={t('navigation.maintenance')}
      subtitle={subtitle}
      actions={!hasRouteScope && <PropertyFilterButton value={property} onChange={setProperty} />}
    >
      <WorkOrderList
        isSearchable
        {...scope}
        filters={hasRouteScope ? [ALL_FILTER, ...TEAM_FILTERS] : [...TEAM_FILTERS, ALL_FILTER]}
        emptyState={{ title: t('maintenance.emptyTitle'), message: t('maintenance.empty') }}
        floatingAction={
          canManage && {
            label: t('maintenance.newRequest'),
            onPress: () => navigation.navigate('NewWorkOrder', scope),
          }
        }
      />
    </Screen>
  )
}

export default MaintenanceScreen
