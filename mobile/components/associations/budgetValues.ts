import { type LateFeeValues, toLateFeeRule, toLateFeeValues } from '@/components/billing/lateFeeValues'
import type {
  Budget,
  CreateBudgetRequest,
  PreviewBudgetRequest,
  Property,
  Unit,
} from '@/services/generated/api.schemas'
import { getMonthRange } from '@/utils/dateRanges'
import { addCalendarDays, getToday } from '@/utils/dates'

export type BudgetValues = PreviewBudgetRequest & LateFeeValues

const getDefaultMethod = (units: Unit[]): BudgetValues['method'] =>
  units.some((unit) => !unit.area_sqm) && units.every((unit) => unit.ownership_share)
    ? 'ownership_share'
    : 'area'

/** Continues `latestBudget` from the day after its end, or else starts next month. */
export const buildBudgetValues = (
  property: Property,
  units: Unit[],
  latestBudget?: Budget,
): BudgetValues => ({
  property: property.id,
  operating_amount: latestBudget?.operating_amount ?? '',
  sinking_amount: latestBudget?.sinking_amount ?? '',
  method: latestBudget?.method ?? getDefaultMethod(units),
  frequency: latestBudget?.frequency ?? 'monthly',
  start_date: latestBudget
    ? addCalendarDays(latestBudget.end_date, 1)
    : getMonthRange(getToday(property.time_zone), 1).start_date,
  ...toLateFeeValues(null),
})

export const buildBudgetRequest = (values: BudgetValues): CreateBudgetRequest => ({
  ...values,
  sinking_amount: values.sinking_amount || '0',
  late_fee_rule: toLateFeeRule(values),
})
