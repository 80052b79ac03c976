import type { ComponentType } from 'react'

import UnitProfitSection from '@/components/accounts/UnitProfitSection'
import UnitBalance from '@/components/billing/UnitBalance'
import UnitCharges from '@/components/billing/UnitCharges'
import UnitLedger from '@/components/billing/UnitLedger'
import UnitDocuments from '@/components/documents/UnitDocuments'
import UnitLeases from '@/components/leases/UnitLeases'
import UnitRepairs from '@/components/maintenance/UnitRepairs'
import UnitPeople from '@/components/properties/UnitPeople'
import UnitPlannedChanges from '@/components/properties/UnitPlannedChanges'
import PlanSection from '@/components/sales/PlanSection'
import type { Permission, Unit } from '@/services/generated/api.schemas'

interface UnitSection {
  /** The member needs one of these. */
  permissions: Permission[]
  /** Renders cards into the unit screen's scrolling body. */
  Content: ComponentType<{ unit: Unit }>
}

export const UNIT_SECTIONS: UnitSection[] = [
  { permissions: ['view_billing', 'view_own_account'], Content: UnitBalance },
  { permissions: ['view_billing', 'view_own_account'], Content: PlanSection },
  { permissions: ['view_properties', 'view_own_account'], Content: UnitPeople },
  { permissions: ['view_properties'], Content: UnitPlannedChanges },
  { permissions: ['view_leases', 'view_own_account'], Content: UnitLeases },
  { permissions: ['view_billing', 'view_own_account'], Content: UnitCharges },
  { permissions: ['view_maintenance'], Content: UnitRepairs },
  { permissions: ['view_leases', 'view_own_account'], Content: UnitDocuments },
  { permissions: ['view_billing', 'view_own_account'], Content: UnitLedger },
  { permissions: ['view_finances'], Content: UnitProfitSection },
]
