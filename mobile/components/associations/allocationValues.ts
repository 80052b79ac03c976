import Big from 'big.js'

import type {
  CostAllocationDetail,
  CreateCostAllocationRequest,
  Property,
  SplitMethod,
  Unit,
} from '@/services/generated/api.schemas'
import { addCalendarDays, getToday } from '@/utils/dates'

export const ALLOCATION_KINDS = ['utility', 'service', 'sinking'] as const

const PAYMENT_DAY_COUNT = 14

export interface AllocationValues {
  property: string
  kind: (typeof ALLOCATION_KINDS)[number]
  description: string
  amount: string
  due_date: string
  method: SplitMethod
  /** Empty for every unit of the property. */
  units: Unit[]
  total_consumption: string
  consumption_unit: string
  /** Keyed by unit id. */
  meters: Record<string, { previous: string; current: string }>
}

/** Starts from the units, the method and the closing readings of `previous`. */
export const buildAllocationValues = (
  property: Property,
  units: Unit[],
  previous?: CostAllocationDetail,
): AllocationValues => {
  const previousShares = new Map(previous?.shares.map((share) => [share.unit, share]))
  return {
    property: property.id,
    kind: ALLOCATION_KINDS.find((kind) => kind === previous?.kind) ?? 'utility',
    description: previous?.description ?? '',
    amount: '',
    due_date: addCalendarDays(getToday(property.time_zone), PAYMENT_DAY_COUNT),
    method: previous?.method ?? 'equal',
    units: previousShares.size === units.length ? [] : units.filter(({ id }) => previousShares.has(id)),
    total_consumption: '',
    consumption_unit: previous?.consumption_unit || 'm³',
    meters: Object.fromEntries(
      units.map(({ id }) => [
        id,
        { previous: Big(previousShares.get(id)?.current_reading ?? 0).toFixed(), current: '' },
      ]),
    ),
  }
}

export const buildAllocationRequest = ({
  meters,
  units,
  total_consumption,
  consumption_unit,
  ...values
}: AllocationValues): CreateCostAllocationRequest => {
  const unitIds = units.map(({ id }) => id)
  if (values.method !== 'meter') {
    return { ...values, units: unitIds }
  }
  return {
    ...values,
    units: unitIds,
    total_consumption: total_consumption || null,
    consumption_unit,
    readings: Object.entries(meters)
      .filter(
        ([unit, { previous, current }]) =>
          previous && current && (unitIds.length === 0 || unitIds.includes(unit)),
      )
      .map(([unit, { previous, current }]) => ({
        unit,
        previous_reading: previous,
        current_reading: current,
      })),
  }
}
