import type { RouteTable } from '@/navigation/types'
import DuesScreen from '@/screens/dues/DuesScreen'
import PaymentReportScreen from '@/screens/dues/PaymentReportScreen'
import ReceiptListScreen from '@/screens/dues/ReceiptListScreen'
import ReportPaymentScreen from '@/screens/dues/ReportPaymentScreen'

export type DuesParams = {
  Dues: undefined
  Receipts: undefined
  ReportPayment: { accountId: string }
  PaymentReport: { id: string }
}

export const duesRoutes: RouteTable<DuesParams> = {
  Dues: { component: DuesScreen, path: 'dues' },
  Receipts: { component: ReceiptListScreen, path: 'receipts' },
  ReportPayment: {
    component: ReportPaymentScreen,
    path: 'billing-accounts/:accountId/report-payment',
    presentation: 'form',
  },
  PaymentReport: {
    component: PaymentReportScreen,
    path: 'payment-reports/:id',
    recordType: 'payment_report',
    presentation: 'fullScreen',
  },
}
