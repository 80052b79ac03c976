import { add } from 'date-fns/add'

import { type LateFeeValues, toLateFeeRule, toLateFeeValues } from '@/components/billing/lateFeeValues'
import type { MemberChoice } from '@/components/members/MemberField'
import type { AppForm } from '@/hooks/useAppForm'
import {
  type ClauseText,
  type LeaseDetail,
  type Membership,
  RentFrequency,
  type SaveLeaseRequest,
  type Unit,
} from '@/services/generated/api.schemas'
import { getToday, toIsoDate } from '@/utils/dates'
import { requireValue } from '@/utils/requireValue'

export interface LeaseValues extends LateFeeValues {
  unit: Unit | null
  tenant_member: MemberChoice | null
  otherTenants: { name: string }[]
  landlord_name: string
  start_date: string
  end_date: string
  rent: string
  frequency: RentFrequency
  day_of_period: string
  tax_percent: string
  is_prorated: boolean
  deposit: string
  clauses: ClauseText[]
}

export interface LeaseStepProps {
  form: AppForm<LeaseValues>
}

/** Returns the last day of a term of `months` that begins on `startDate`. */
export const calculateTermEnd = (startDate: Date, months: number): string => {
  const anniversary = add(startDate, { months })
  // A day that the last month lacks is clamped to its last day, which already ends the term.
  return toIsoDate(add(anniversary, { days: anniversary.getDate() === startDate.getDate() ? -1 : 0 }))
}

export const getUnitTenant = (unit: Unit | null): MemberChoice | null =>
  unit?.tenant_member && unit.tenant_name ? { id: unit.tenant_member, display_name: unit.tenant_name } : null

export const buildNewLeaseValues = (unit: Unit | null, membership: Membership): LeaseValues => {
  const today = getToday(unit?.time_zone ?? membership.time_zone)
  return {
    unit,
    tenant_member: getUnitTenant(unit),
    otherTenants: [],
    landlord_name: membership.portfolio_name,
    start_date: today,
    end_date: '',
    rent: '',
    frequency: 'monthly',
    day_of_period: '1',
    tax_percent: '',
    is_prorated: true,
    deposit: '',
    clauses: [],
    ...toLateFeeValues(null),
  }
}

export const toLeaseValues = (
  lease: LeaseDetail,
  unit: Unit | null,
  membership: Membership,
): LeaseValues => ({
  unit,
  tenant_member: { id: lease.tenant_member, display_name: lease.tenant_name },
  otherTenants: lease.other_tenant_names.map((name) => ({ name })),
  landlord_name: lease.landlord_name || membership.portfolio_name,
  start_date: lease.start_date,
  end_date: lease.end_date ?? '',
  rent: lease.rent,
  frequency: lease.frequency,
  day_of_period: String(lease.day_of_period),
  tax_percent: lease.tax_percent,
  is_prorated: lease.is_prorated,
  deposit: lease.deposit,
  clauses: lease.clauses,
  ...toLateFeeValues(lease.late_fee_rule),
})

export const buildLeaseRequest = ({ otherTenants, ...values }: LeaseValues) =>
  ({
    ...values,
    unit: requireValue(values.unit, 'unit').id,
    tenant_member: requireValue(values.tenant_member, 'tenant_member').id,
    other_tenant_names: otherTenants.map(({ name }) => name.trim()).filter(Boolean),
    end_date: values.end_date || null,
    day_of_period: Number(values.day_of_period),
    tax_percent: values.tax_percent || '0',
    deposit: values.deposit || '0',
    late_fee_rule: toLateFeeRule(values),
  }) satisfies SaveLeaseRequest
