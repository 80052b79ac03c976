import type { RouteTable } from '@/navigation/types'
import AdjustInvoiceScreen from '@/screens/billing/AdjustInvoiceScreen'
import BillingAccountScreen from '@/screens/billing/BillingAccountScreen'
import BillingScreen from '@/screens/billing/BillingScreen'
import ChangeChargeScreen from '@/screens/billing/ChangeChargeScreen'
import ChargeDetailScreen from '@/screens/billing/ChargeDetailScreen'
import InvoiceDetailScreen from '@/screens/billing/InvoiceDetailScreen'
import NewChargeScreen from '@/screens/billing/NewChargeScreen'
import PaymentDetailScreen from '@/screens/billing/PaymentDetailScreen'
import RaiseRentsScreen from '@/screens/billing/RaiseRentsScreen'
import RecordPaymentScreen from '@/screens/billing/RecordPaymentScreen'
import RefundDetailScreen from '@/screens/billing/RefundDetailScreen'
import UnitLedgerScreen from '@/screens/billing/UnitLedgerScreen'

export type BillingParams = {
  Billing: undefined
  BillingAccount: { id: string }
  UnitLedger: { id: string }
  InvoiceDetail: { id: string }
  AdjustInvoice: { id: string }
  RecordPayment: { accountId: string; invoiceId?: string; amount?: string } | undefined
  PaymentDetail: { id: string; isNew?: boolean }
  RefundDetail: { id: string }
  NewCharge: { unitId?: string; propertyId?: string } | undefined
  ChargeDetail: { id: string }
  ChangeCharge: { id: string }
  RaiseRents: { propertyId: string }
}

export const billingRoutes: RouteTable<BillingParams> = {
  Billing: { component: BillingScreen, path: 'billing' },
  BillingAccount: {
    component: BillingAccountScreen,
    path: 'billing-accounts/:id',
    recordType: 'billing_account',
  },
  UnitLedger: { component: UnitLedgerScreen, path: 'units/:id/ledger' },
  InvoiceDetail: {
    component: InvoiceDetailScreen,
    path: 'invoices/:id',
    recordType: 'invoice',
    presentation: 'fullScreen',
  },
  AdjustInvoice: { component: AdjustInvoiceScreen, path: 'invoices/:id/adjust', presentation: 'form' },
  RecordPayment: { component: RecordPaymentScreen, path: 'payments/new', presentation: 'form' },
  PaymentDetail: {
    component: PaymentDetailScreen,
    path: 'payments/:id',
    recordType: 'payment',
    presentation: 'fullScreen',
  },
  RefundDetail: { component: RefundDetailScreen, path: 'refunds/:id', recordType: 'refund' },
  NewCharge: { component: NewChargeScreen, path: 'charges/new', presentation: 'form' },
  ChargeDetail: { component: ChargeDetailScreen, path: 'charges/:id', recordType: 'charge_schedule' },
  ChangeCharge: { component: ChangeChargeScreen, path: 'charges/:id/change', presentation: 'form' },
  RaiseRents: {
    component: RaiseRentsScreen,
    path: 'properties/:propertyId/raise-rents',
    presentation: 'form',
  },
}
