import type { ComponentType, ReactNode } from 'react'

import BankOverview from '@/components/banking/BankOverview'
import ChargeList from '@/components/billing/ChargeList'
import InvoiceList from '@/components/billing/InvoiceList'
import PaymentList from '@/components/billing/PaymentList'
import type { FloatingActionProps } from '@/components/common/PagedList'
import type { TranslationKey } from '@/lang/i18n'
import type { PlainRouteName } from '@/navigation/types'
import type { Permission } from '@/services/generated/api.schemas'
import type { AccessRule } from '@/utils/roles'

export interface BillingListProps extends FloatingActionProps {
  /** The segmented control and the search bar, for the top of the list. */
  header: ReactNode
  filter: { search?: string; property?: string }
}

interface BillingSegment extends AccessRule {
  title: TranslationKey
  List: ComponentType<BillingListProps>
  action: { label: TranslationKey; route: PlainRouteName; permission: Permission }
}

const RECORD_PAYMENT = {
  label: 'billing.payment.record',
  route: 'RecordPayment',
  permission: 'record_payments',
} as const

export const BILLING_SEGMENTS: [BillingSegment, ...BillingSegment[]] = [
  { title: 'billing.invoices', permission: 'view_billing', List: InvoiceList, action: RECORD_PAYMENT },
  { title: 'billing.payments', permission: 'view_billing', List: PaymentList, action: RECORD_PAYMENT },
  {
    title: 'billing.charges',
    permission: 'view_billing',
    List: ChargeList,
    action: { label: 'charges.add', route: 'NewCharge', permission: 'manage_billing' },
  },
  {
    title: 'banking.title',
    permission: 'manage_finances',
    needsAllProperties: true,
    List: BankOverview,
    action: { label: 'banking.importStatement', route: 'NewBankImport', permission: 'record_payments' },
  },
]
