import { useState } from 'react'

import FilterChips from '@/components/common/FilterChips'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import SearchBar from '@/components/common/SearchBar'
import { propertySource } from '@/components/properties/recordSources'
import { usePropertyEmptyState } from '@/components/properties/usePropertyEmptyState'
import { useMembership, usePermission } from '@/context/MembershipContext'
import { useProperties } from '@/hooks/api/properties'
import { useSearch } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { PropertyRow } from '@/services/generated/api.schemas'
import { formatShortMoney, isPositive } from '@/utils/money'
import { buildOptions } from '@/utils/options'

const PropertyListScreen = ({ navigation }: RouteProps<'Properties'>) => {
  const membership = useMembership()
  const canManage = usePermission('manage_properties')
  const emptyState = usePropertyEmptyState()
  const search = useSearch()
  const [filter, setFilter] = useState<'active' | 'archived'>('active')
  const properties = useProperties({ search: search.query, is_active: filter === 'active' })

  const renderRow = (property: PropertyRow) => {
    const { unit_count, overdue_amount } = property
    const isOverdue = overdue_amount !== null && isPositive(overdue_amount)
    return (
      <ListRow
        {...propertySource.describeRow(property)}
        subtitle={
          unit_count > 0
            ? t('units.occupiedOf', { occupied: property.occupied_unit_count, total: unit_count })
            : t('properties.noUnitsTitle')
        }
        value={isOverdue ? formatShortMoney(overdue_amount, property.currency) : undefined}
        badge={isOverdue ? { label: t('billing.statuses.overdue'), tone: 'danger' } : undefined}
        onPress={() => navigation.navigate('PropertyDetail', { id: property.id })}
      />
    )
  }

  return (
    <Screen title={t('navigation.properties')} subtitle={membership.portfolio_name}>
      <PagedList
        query={properties}
        header={
          <>
            <SearchBar search={search} placeholder={t('properties.searchPlaceholder')} />
            <FilterChips
              options={buildOptions(['active', 'archived'], (value) => t(`properties.${value}`))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        renderRow={renderRow}
        isFiltered={!!search.query || filter === 'archived'}
        emptyState={emptyState}
        floatingAction={
          canManage && { label: t('properties.add'), onPress: () => navigation.navigate('NewProperty') }
        }
      />
    </Screen>
  )
}

export default PropertyListScreen
