import { type LateFeeValues, toLateFeeRule, toLateFeeValues } from '@/components/billing/lateFeeValues'
import type {
  ChargeFrequency,
  ChargeKind,
  CreateChargeSchedulesRequest,
  PayerRole,
  Unit,
} from '@/services/generated/api.schemas'

export interface ChargeValues extends LateFeeValues {
  units: Unit[]
  kind: ChargeKind
  amount: string
  frequency: ChargeFrequency
  day_of_period: string
  start_date: string
  end_date: string
  description: string
  tax_percent: string
  payer_role: PayerRole | ''
  is_prorated: boolean
  waive_past_fees: boolean
}

export const buildChargeValues = (units: Unit[], kind: ChargeKind, today: string): ChargeValues => ({
  units,
  kind,
  amount: '',
  frequency: 'monthly',
  day_of_period: '1',
  start_date: today,
  end_date: '',
  description: '',
  tax_percent: '',
  payer_role: '',
  is_prorated: false,
  waive_past_fees: false,
  ...toLateFeeValues(null),
})

export const buildChargeRequest = (values: ChargeValues): CreateChargeSchedulesRequest => {
  const isRecurring = values.frequency !== 'once'
  return {
    ...values,
    units: values.units.map(({ id }) => id),
    day_of_period: isRecurring ? Number(values.day_of_period) : undefined,
    end_date: (isRecurring && values.end_date) || null,
    tax_percent: values.tax_percent || undefined,
    payer_role: values.payer_role || undefined,
    late_fee_rule: toLateFeeRule(values),
  }
}
