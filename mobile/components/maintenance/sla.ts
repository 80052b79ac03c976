import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'

import { isOpenOrder } from '@/components/maintenance/workOrderLabels'
import { t } from '@/lang/i18n'
import type { WorkOrderDetail } from '@/services/generated/api.schemas'

const WARNING_FRACTION = 0.75

export interface SlaSummary {
  label: string
  tone: 'success' | 'warning' | 'danger'
  /** The part of the SLA that has passed, from 0 to 1. It is null once the work is done. */
  elapsedFraction: number | null
}

/** Formats the magnitude of `durationMs`, rounded down to minutes, to hours or, past 72 hours, to days. */
export const formatSlaDuration = (durationMs: number): string => {
  const magnitudeMs = Math.abs(durationMs)
  if (magnitudeMs < millisecondsInHour) {
    return t('maintenance.sla.minutes', {
      count: Math.max(1, Math.floor(magnitudeMs / millisecondsInMinute)),
    })
  }
  return magnitudeMs <= 3 * millisecondsInDay
    ? t('maintenance.sla.hours', { count: Math.floor(magnitudeMs / millisecondsInHour) })
    : t('maintenance.sla.days', { count: Math.floor(magnitudeMs / millisecondsInDay) })
}

/** Returns null for a rejected order. */
export const summarizeSla = (order: WorkOrderDetail, nowMs: number): SlaSummary | null => {
  const dueMs = Date.parse(order.sla_due_at)
  if (order.completed_at) {
    const duration = formatSlaDuration(Date.parse(order.completed_at) - dueMs)
    return order.is_completed_late
      ? { label: t('maintenance.sla.doneLate', { duration }), tone: 'danger', elapsedFraction: null }
      : { label: t('maintenance.sla.doneOnTime'), tone: 'success', elapsedFraction: null }
  }
  if (!isOpenOrder(order)) {
    return null
  }
  const duration = formatSlaDuration(dueMs - nowMs)
  if (nowMs > dueMs) {
    return { label: t('maintenance.sla.late', { duration }), tone: 'danger', elapsedFraction: 1 }
  }
  const totalMs = order.sla_hours * millisecondsInHour
  const elapsedFraction = Math.max(0, 1 - (dueMs - nowMs) / totalMs)
  return {
    label: t('maintenance.sla.leftOfTotal', { duration, total: formatSlaDuration(totalMs) }),
    tone: elapsedFraction < WARNING_FRACTION ? 'success' : 'warning',
    elapsedFraction,
  }
}
