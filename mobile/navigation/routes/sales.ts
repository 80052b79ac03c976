import type { RouteTable } from '@/navigation/types'
import EditPaymentPlanScreen from '@/screens/sales/EditPaymentPlanScreen'
import NewPaymentPlanScreen from '@/screens/sales/NewPaymentPlanScreen'
import PaymentPlanScreen from '@/screens/sales/PaymentPlanScreen'
import SalesScreen from '@/screens/sales/SalesScreen'

export type SalesParams = {
  PaymentPlans: undefined
  NewPaymentPlan: { unitId?: string } | undefined
  PaymentPlan: { id: string }
  EditPaymentPlan: { id: string }
}

export const salesRoutes: RouteTable<SalesParams> = {
  PaymentPlans: { component: SalesScreen, path: 'payment-plans' },
  NewPaymentPlan: { component: NewPaymentPlanScreen, path: 'payment-plans/new', presentation: 'form' },
  PaymentPlan: { component: PaymentPlanScreen, path: 'payment-plans/:id', recordType: 'payment_plan' },
  EditPaymentPlan: { component: EditPaymentPlanScreen, path: 'payment-plans/:id/edit', presentation: 'form' },
}
