import { getPayerName } from '@/components/billing/billingLabels'
import ListRow from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import { getPlanBadge } from '@/components/sales/salesLabels'
import { usePermission } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { PaymentPlan } from '@/services/generated/api.schemas'
import { formatShortMoney } from '@/utils/money'
import { formatProgress } from '@/utils/numbers'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

interface PlanRowProps {
  plan: PaymentPlan
}

const PlanRow = ({ plan }: PlanRowProps) => {
  const navigation = useAppNavigation()
  const isSeller = usePermission('view_billing')
  const percent = formatProgress(plan.collections.collected_amount, plan.total_price)
  return (
    <ListRow
      title={isSeller ? getPayerName(plan) : getUnitName(plan)}
      subtitle={joinDetails(
        isSeller && plan.property_name,
        plan.status !== 'cancelled' && t('sales.paidPercent', { percent }),
      )}
      leading={<Tile label={plan.unit_label} />}
      value={formatShortMoney(plan.total_price, plan.currency)}
      badge={getPlanBadge(plan)}
      onPress={() => navigation.push('PaymentPlan', { id: plan.id })}
    />
  )
}

export default PlanRow
