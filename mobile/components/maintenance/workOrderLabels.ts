import type { BadgeProps } from '@/components/common/Badge'
import type { IconName } from '@/components/common/Icon'
import { t } from '@/lang/i18n'
import type {
  QuoteStatus,
  WorkOrder,
  WorkOrderCategory,
  WorkOrderDetail,
  WorkOrderStatus,
} from '@/services/generated/api.schemas'
import type { Tone } from '@/theme/colors'

export const CATEGORY_ICONS: Record<WorkOrderCategory, IconName> = {
  plumbing: 'water-outline',
  electrical: 'lightning-bolt-outline',
  heating: 'radiator',
  appliance: 'washing-machine',
  doors_windows: 'window-closed-variant',
  structural: 'wall',
  lift: 'elevator-passenger-outline',
  pests: 'bug-outline',
  cleaning: 'broom',
  grounds: 'tree-outline',
  other: 'wrench-outline',
}

const STATUS_TONES: Record<WorkOrderStatus, Tone> = {
  submitted: 'warning',
  quoting: 'info',
  approved: 'info',
  in_progress: 'info',
  done: 'success',
  closed: 'neutral',
  rejected: 'danger',
}

const QUOTE_TONES: Record<QuoteStatus, Tone> = {
  requested: 'warning',
  pending: 'info',
  approved: 'success',
  declined: 'neutral',
}

export const OPEN_STATUSES: WorkOrderStatus[] = ['submitted', 'quoting', 'approved', 'in_progress']

export const isOpenOrder = ({ status }: WorkOrder): boolean => OPEN_STATUSES.includes(status)

export const getWorkOrderBadge = ({ status }: WorkOrder): BadgeProps => ({
  label: t(`maintenance.statuses.${status}`),
  tone: STATUS_TONES[status],
})

export const getQuoteBadge = (status: QuoteStatus): BadgeProps => ({
  label: t(`maintenance.quotes.statuses.${status}`),
  tone: QUOTE_TONES[status],
})

/** Returns a badge for an open order that is more urgent than normal. */
export const getUrgencyBadge = (order: WorkOrder): BadgeProps | undefined => {
  if (isOpenOrder(order) && (order.urgency === 'high' || order.urgency === 'emergency')) {
    return {
      label: t(`maintenance.urgencies.${order.urgency}`),
      tone: order.urgency === 'high' ? 'warning' : 'danger',
    }
  }
}

export const findApprovedAmount = ({ quotes }: WorkOrderDetail): string | null =>
  quotes.find(({ status }) => status === 'approved')?.amount ?? null
