import { useState } from 'react'

import AppBarButton from '@/components/common/AppBarButton'
import Screen from '@/components/common/Screen'
import SegmentedControl from '@/components/common/SegmentedControl'
import DocumentList from '@/components/documents/DocumentList'
import LeaseList from '@/components/leases/LeaseList'
import PropertyFilterButton from '@/components/properties/PropertyFilterButton'
import { useMembership, usePermission } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { Property } from '@/services/generated/api.schemas'
import { buildOptions } from '@/utils/options'

const LeasesScreen = ({ navigation }: RouteProps<'Leases'>) => {
  const { portfolio_name } = useMembership()
  const canManage = usePermission('manage_leases')
  const [property, setProperty] = useState<Property | null>(null)
  const [segment, setSegment] = useState<'leases' | 'documents'>('leases')
  const List = segment === 'leases' ? LeaseList : DocumentList
  return (
    <Screen
      title={t(`${segment}.title`)}
      subtitle={property?.name ?? portfolio_name}
      actions={
        <>
          {canManage && (
            <AppBarButton
              icon="text-box-multiple-outline"
              label={t('leases.clauses.library')}
              onPress={() => navigation.navigate('ClauseLibrary')}
            />
          )}
          <PropertyFilterButton value={property} onChange={setProperty} />
        </>
      }
    >
      <List
        propertyId={property?.id}
        header={
          <SegmentedControl
            options={buildOptions(['leases', 'documents'], (value) => t(`${value}.title`))}
            value={segment}
            onChange={setSegment}
          />
        }
      />
    </Screen>
  )
}

export default LeasesScreen
