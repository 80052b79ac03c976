import { useState } from 'react'

import FilterChips from '@/components/common/FilterChips'
import PagedList, { type FloatingActionProps } from '@/components/common/PagedList'
import SearchBar from '@/components/common/SearchBar'
import type { StateViewProps } from '@/components/common/StateView'
import { countMatches, type WorkOrderFilters } from '@/components/maintenance/workOrderFilters'
import WorkOrderRow from '@/components/maintenance/WorkOrderRow'
import PendingWrites from '@/components/offline/PendingWrites'
import {
  QUEUED_REQUESTS_ID,
  useWorkOrderCounts,
  useWorkOrders,
  type WorkOrderScope,
} from '@/hooks/api/maintenance'
import { useSearch } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'

interface WorkOrderListProps extends WorkOrderScope, FloatingActionProps {
  filters: WorkOrderFilters
  emptyState: StateViewProps
  isSearchable?: boolean
}

const WorkOrderList = ({
  filters,
  emptyState,
  isSearchable,
  unitId,
  propertyId,
  floatingAction,
}: WorkOrderListProps) => {
  const search = useSearch()
  const [filterLabel, setFilterLabel] = useState(filters[0].label)
  const { status, is_late } = filters.find(({ label }) => label === filterLabel) ?? filters[0]
  const scope = { unit: unitId, property: propertyId }
  const orders = useWorkOrders({ ...scope, status, is_late, search: search.query })
  const counts = useWorkOrderCounts(scope).data

  const options = filters.map((filter) => {
    const count = counts && !search.query ? countMatches(filter, counts) : 0
    return { value: filter.label, label: count > 0 ? `${t(filter.label)} ${count}` : t(filter.label) }
  })
  const filteredEmptyState = { title: t('common.states.noResultsTitle'), message: t('maintenance.noMatches') }
  return (
    <PagedList
      query={orders}
      header={
        <>
          {isSearchable && <SearchBar search={search} placeholder={t('maintenance.searchPlaceholder')} />}
          <FilterChips options={options} value={filterLabel} onChange={setFilterLabel} />
          <PendingWrites recordId={QUEUED_REQUESTS_ID} />
        </>
      }
      renderRow={(order) => <WorkOrderRow order={order} />}
      isFiltered={!!search.query}
      floatingAction={floatingAction}
      emptyState={{
        icon: 'wrench-outline',
        ...(filterLabel === filters[0].label ? emptyState : filteredEmptyState),
      }}
    />
  )
}

export default WorkOrderList
