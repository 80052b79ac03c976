import { type ReactNode, useState } from 'react'

import FilterChips from '@/components/common/FilterChips'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import SearchBar from '@/components/common/SearchBar'
import { unitSource } from '@/components/properties/recordSources'
import PlanRow from '@/components/sales/PlanRow'
import SalesTotals from '@/components/sales/SalesTotals'
import { usePermission } from '@/context/MembershipContext'
import { usePaymentPlans } from '@/hooks/api/sales'
import { useUnits } from '@/hooks/api/units'
import { useSearch } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { ListPaymentPlansParams, PaymentPlan, Unit } from '@/services/generated/api.schemas'
import { formatArea } from '@/utils/numbers'
import { buildOptions } from '@/utils/options'

const FILTERS = ['all', 'overdue', 'available', 'reserved', 'sold', 'handed_over', 'cancelled'] as const

type SalesFilter = (typeof FILTERS)[number]

const FILTER_LABELS = {
  all: 'common.all',
  overdue: 'billing.statuses.overdue',
  available: 'sales.available',
  reserved: 'sales.statuses.reserved',
  sold: 'sales.statuses.sold',
  handed_over: 'sales.statuses.handed_over',
  cancelled: 'sales.statuses.cancelled',
} as const

const PLAN_PARAMS: Partial<Record<SalesFilter, ListPaymentPlansParams>> = {
  overdue: { is_overdue: true },
  reserved: { status: ['reserved'] },
  sold: { status: ['sold', 'handed_over'] },
  handed_over: { status: ['handed_over'] },
  cancelled: { status: ['cancelled'] },
}

export interface SalesListProps {
  header: ReactNode
  propertyId?: string
}

const SalesList = ({ header, propertyId }: SalesListProps) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_billing')
  const canViewUnits = usePermission('view_properties')
  const filters = FILTERS.filter((value) => canViewUnits || value !== 'available')
  const search = useSearch()
  const [filter, setFilter] = useState<SalesFilter>('all')
  const scope = { property: propertyId, search: search.query }
  const plans = usePaymentPlans({ ...scope, ...PLAN_PARAMS[filter] })
  const availableUnits = useUnits({ ...scope, is_vacant: true })
  const hasSales = filter !== 'all' || !!search.query || plans.data?.length !== 0

  const renderUnit = (unit: Unit) => (
    <ListRow
      {...unitSource.describeRow(unit)}
      subtitle={unit.area_sqm && formatArea(unit.area_sqm)}
      onPress={() =>
        canManage
          ? navigation.navigate('NewPaymentPlan', { unitId: unit.id })
          : navigation.push('UnitDetail', { id: unit.id })
      }
    />
  )

  return (
    <PagedList<PaymentPlan | Unit>
      query={filter === 'available' ? availableUnits : plans}
      header={
        <>
          {header}
          <SalesTotals propertyId={propertyId} />
          {hasSales && (
            <>
              <SearchBar search={search} placeholder={t('properties.unitSearchPlaceholder')} />
              <FilterChips
                options={buildOptions(filters, (value) => t(FILTER_LABELS[value]))}
                value={filter}
                onChange={setFilter}
              />
            </>
          )}
        </>
      }
      renderRow={(row) => ('total_price' in row ? <PlanRow plan={row} /> : renderUnit(row))}
      isFiltered={!!search.query || filter in PLAN_PARAMS}
      emptyState={
        filter === 'available'
          ? { icon: 'door', title: t('sales.noUnitsTitle'), message: t('sales.noUnits') }
          : { icon: 'stairs-up', title: t('sales.emptyTitle'), message: t('sales.empty') }
      }
      floatingAction={
        canManage && { label: t('sales.add'), onPress: () => navigation.navigate('NewPaymentPlan') }
      }
    />
  )
}

export default SalesList
