import { OPEN_STATUSES } from '@/components/maintenance/workOrderLabels'
import type { TranslationKey } from '@/lang/i18n'
import {
  type ListWorkOrdersParams,
  type WorkOrderCounts,
  WorkOrderStatus,
} from '@/services/generated/api.schemas'

export interface WorkOrderFilter extends Pick<ListWorkOrdersParams, 'status' | 'is_late'> {
  label: TranslationKey
}

/** The first filter is the default. */
export type WorkOrderFilters = [WorkOrderFilter, ...WorkOrderFilter[]]

const ACTIVE_FILTER: WorkOrderFilter = {
  label: 'maintenance.filters.active',
  status: [...OPEN_STATUSES, 'done'],
}

export const TEAM_FILTERS: WorkOrderFilters = [
  ACTIVE_FILTER,
  { label: 'maintenance.filters.late', is_late: true },
  ...Object.values(WorkOrderStatus).map((status): WorkOrderFilter => ({
    label: `maintenance.statuses.${status}`,
    status: [status],
  })),
]

export const ALL_FILTER: WorkOrderFilter = { label: 'common.all' }

export const RESIDENT_FILTERS: WorkOrderFilters = [
  ACTIVE_FILTER,
  { label: 'maintenance.filters.past', status: ['closed', 'rejected'] },
]

export const VENDOR_FILTERS: WorkOrderFilters = [
  { label: 'maintenance.filters.active', status: OPEN_STATUSES },
  { label: 'maintenance.quotes.title', status: ['quoting'] },
  { label: 'maintenance.filters.toDo', status: ['approved', 'in_progress'] },
  { label: 'maintenance.filters.past', status: ['done', 'closed'] },
]

/** Returns 0 for a filter that includes closed or rejected orders, which the server does not count. */
export const countMatches = ({ status = [], is_late }: WorkOrderFilter, counts: WorkOrderCounts): number => {
  let total = is_late ? counts.late_count : 0
  for (const value of status) {
    if (value === 'closed' || value === 'rejected') {
      return 0
    }
    total += counts[`${value}_count`]
  }
  return total
}
