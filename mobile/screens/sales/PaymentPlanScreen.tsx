import { getPayerName } from '@/components/billing/billingLabels'
import Notice from '@/components/common/Notice'
import PagedList from '@/components/common/PagedList'
import QueryScreen from '@/components/common/QueryScreen'
import Screen from '@/components/common/Screen'
import SectionHeader from '@/components/common/SectionHeader'
import Timeline from '@/components/common/Timeline'
import ReceiptRow from '@/components/dues/ReceiptRow'
import PendingWrites from '@/components/offline/PendingWrites'
import PlanActions from '@/components/sales/PlanActions'
import PlanFacts from '@/components/sales/PlanFacts'
import PlanMainAction from '@/components/sales/PlanMainAction'
import SaleProgressCard from '@/components/sales/SaleProgressCard'
import { describeStage, getPlanBadge } from '@/components/sales/salesLabels'
import { usePermission } from '@/context/MembershipContext'
import { usePayments } from '@/hooks/api/payments'
import { usePaymentPlan } from '@/hooks/api/sales'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { PaymentPlanDetail } from '@/services/generated/api.schemas'
import { formatMoney, isPositive } from '@/utils/money'
import { joinDetails } from '@/utils/text'

const PlanView = ({ plan }: { plan: PaymentPlanDetail }) => {
  const canManage = usePermission('manage_billing')
  const payments = usePayments({ billing_account: plan.billing_account, kind: 'money' })
  const isCancelled = plan.status === 'cancelled'
  const header = (
    <>
      {isCancelled && isPositive(plan.credit_amount) && (
        <Notice
          tone="warning"
          message={t('sales.cancellation.refundOwed', {
            amount: formatMoney(plan.credit_amount, plan.currency),
          })}
        />
      )}
      {isCancelled ? (
        <PlanFacts plan={plan} />
      ) : (
        <SaleProgressCard collections={plan.collections} badge={getPlanBadge(plan)}>
          <PlanMainAction plan={plan} />
        </SaleProgressCard>
      )}
      <PendingWrites recordId={plan.billing_account} />
      <SectionHeader title={t('sales.stages.title')} />
      <Timeline items={plan.stages.map((stage) => describeStage(stage, plan.currency))} />
      <SectionHeader title={t('billing.payments')} />
    </>
  )
  return (
    <Screen
      title={joinDetails(plan.property_name, plan.unit_label)}
      subtitle={t('sales.buyerName', { name: getPayerName(plan) })}
      actions={canManage && <PlanActions plan={plan} />}
    >
      <PagedList
        query={payments}
        header={header}
        renderRow={(payment) => <ReceiptRow payment={payment} />}
        emptyState={{
          icon: 'bank-outline',
          title: t('billing.noPaymentsTitle'),
          message: t('sales.noPayments'),
        }}
        footer={
          !isCancelled && (
            <>
              <SectionHeader title={t('billing.detail.details')} />
              <PlanFacts plan={plan} />
            </>
          )
        }
      />
    </Screen>
  )
}

const PaymentPlanScreen = ({ route }: RouteProps<'PaymentPlan'>) => (
  <QueryScreen title={t('sales.plan')} query={usePaymentPlan(route.params.id)}>
    {(plan) => <PlanView plan={plan} />}
  </QueryScreen>
)

export default PaymentPlanScreen
