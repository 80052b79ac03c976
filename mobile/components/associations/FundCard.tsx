import RatePendingNotice from '@/components/accounts/RatePendingNotice'
import { getFundBadge } from '@/components/associations/associationLabels'
import Card from '@/components/common/Card'
import Headline from '@/components/common/Headline'
import StatRow from '@/components/common/StatRow'
import { t } from '@/lang/i18n'
import type { Fund } from '@/services/generated/api.schemas'
import { formatShortMoney } from '@/utils/money'

interface FundCardProps {
  fund: Fund
}

const FundCard = ({ fund }: FundCardProps) => {
  const formatAmount = (amount: string) => formatShortMoney(amount, fund.currency)
  return (
    <Card>
      <Headline
        label={t('associations.fund.balance')}
        value={formatAmount(fund.balance)}
        badge={getFundBadge(fund)}
      />
      <StatRow
        stats={[
          { label: t('associations.fund.opening'), value: formatAmount(fund.opening_amount) },
          {
            label: t('associations.budget.collected'),
            value: formatAmount(fund.collected_amount),
            valueColor: 'success',
          },
          { label: t('associations.budget.spent'), value: formatAmount(fund.spent_amount) },
        ]}
      />
      {fund.rate_pending_count > 0 && (
        <RatePendingNotice message={t('home.ratePending', { count: fund.rate_pending_count })} />
      )}
    </Card>
  )
}

export default FundCard
