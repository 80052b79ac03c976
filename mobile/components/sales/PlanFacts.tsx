import { describeLateFeeRule } from '@/components/billing/billingLabels'
import DetailRow from '@/components/common/DetailRow'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import Tile from '@/components/common/Tile'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { PaymentPlanDetail } from '@/services/generated/api.schemas'
import { formatDate } from '@/utils/dates'
import { formatMoney } from '@/utils/money'

interface PlanFactsProps {
  plan: PaymentPlanDetail
}

const PlanFacts = ({ plan }: PlanFactsProps) => {
  const navigation = useAppNavigation()
  const { currency, end_date, kept_amount, refund_amount, late_fee_rule } = plan
  return (
    <RowCard>
      <DetailRow label={t('sales.price')} value={formatMoney(plan.total_price, currency)} />
      <DetailRow label={t('sales.booked')} value={formatDate(plan.booking_date)} />
      {!!end_date && <DetailRow label={t(`sales.statuses.${plan.status}`)} value={formatDate(end_date)} />}
      {!!plan.cancellation_reason && (
        <DetailRow label={t('common.form.reason')} value={plan.cancellation_reason} />
      )}
      {!!kept_amount && (
        <DetailRow label={t('sales.cancellation.keptAmount')} value={formatMoney(kept_amount, currency)} />
      )}
      {!!refund_amount && (
        <DetailRow label={t('billing.refund.title')} value={formatMoney(refund_amount, currency)} />
      )}
      {late_fee_rule && (
        <DetailRow label={t('billing.detail.lateFee')} value={describeLateFeeRule(late_fee_rule, currency)} />
      )}
      <ListRow
        title={t('sales.account')}
        leading={<Tile icon="format-list-bulleted" />}
        onPress={() => navigation.push('BillingAccount', { id: plan.billing_account })}
      />
    </RowCard>
  )
}

export default PlanFacts
