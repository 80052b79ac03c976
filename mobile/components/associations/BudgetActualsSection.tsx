import Big from 'big.js'

import RatePendingNotice from '@/components/accounts/RatePendingNotice'
import Card from '@/components/common/Card'
import DetailRow from '@/components/common/DetailRow'
import Headline from '@/components/common/Headline'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import StackedBar from '@/components/common/StackedBar'
import StatRow from '@/components/common/StatRow'
import { useBudgetActuals } from '@/hooks/api/associations'
import { t } from '@/lang/i18n'
import type { FundActuals, OperatingActuals } from '@/services/generated/api.schemas'
import { formatMoney, formatShortMoney, isPositive } from '@/utils/money'

const OperatingCard = ({ actuals }: { actuals: OperatingActuals }) => {
  const formatAmount = (amount: string) => formatShortMoney(amount, actuals.currency)
  const overspentAmount = Big(actuals.remaining_amount).neg().toFixed()
  const isOverspent = isPositive(overspentAmount)
  const budgetText = formatAmount(actuals.budget_amount)
  const spentText = formatAmount(actuals.spent_amount)
  const spentColor = isOverspent ? 'chartOverdue' : 'primary'
  return (
    <Card>
      <Headline
        label={t('associations.budget.operatingAmount')}
        value={budgetText}
        badge={
          isOverspent
            ? {
                label: t('associations.budget.overspent', { amount: formatAmount(overspentAmount) }),
                tone: 'danger',
              }
            : undefined
        }
      />
      <StackedBar
        summary={t('associations.partOf', { part: spentText, total: budgetText })}
        segments={[
          { weight: Number(actuals.spent_amount), color: spentColor },
          { weight: Number(actuals.remaining_amount), color: 'chartForecast' },
        ]}
      />
      <StatRow
        stats={[
          { label: t('associations.budget.spent'), value: spentText, legendColor: spentColor },
          {
            label: t('associations.budget.remaining'),
            value: formatAmount(actuals.remaining_amount),
            legendColor: 'chartForecast',
          },
          { label: t('associations.budget.collected'), value: formatAmount(actuals.collected_amount) },
        ]}
      />
    </Card>
  )
}

/** The sinking budget is a sum to collect. Spending draws on earlier years too, so it has no limit here. */
const SinkingCard = ({ actuals }: { actuals: FundActuals }) => (
  <Card>
    <Headline
      label={t('associations.budget.sinkingAmount')}
      value={formatShortMoney(actuals.budget_amount, actuals.currency)}
    />
    <StatRow
      stats={[
        {
          label: t('associations.budget.collected'),
          value: formatShortMoney(actuals.collected_amount, actuals.currency),
        },
        {
          label: t('associations.budget.spent'),
          value: formatShortMoney(actuals.spent_amount, actuals.currency),
        },
      ]}
    />
  </Card>
)

const BudgetActualsSection = ({ budgetId }: { budgetId: string }) => (
  <QueryView query={useBudgetActuals(budgetId)}>
    {({ operating, sinking, rate_pending_count }) => (
      <>
        {rate_pending_count > 0 && (
          <RatePendingNotice message={t('home.ratePending', { count: rate_pending_count })} />
        )}
        <OperatingCard actuals={operating} />
        <RowCard>
          {operating.categories.map(({ name, amount }) => (
            <DetailRow key={name} label={name} value={formatMoney(amount, operating.currency)} />
          ))}
        </RowCard>
        <SinkingCard actuals={sinking} />
      </>
    )}
  </QueryView>
)

export default BudgetActualsSection
