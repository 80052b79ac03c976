import Big from 'big.js'

import Card from '@/components/common/Card'
import Headline from '@/components/common/Headline'
import Notice from '@/components/common/Notice'
import ProgressSummary from '@/components/common/ProgressSummary'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Dashboard } from '@/services/generated/api.schemas'
import { formatMonthName } from '@/utils/dates'
import { formatShortMoney, isPositive } from '@/utils/money'
import { formatPercent } from '@/utils/numbers'

interface MonthCardProps {
  dashboard: Dashboard
}

const MonthCard = ({ dashboard }: MonthCardProps) => {
  const navigation = useAppNavigation()
  const { currency, paid_amount, due_amount, forecast_amount, total_amount, arrears_amount } = dashboard
  if (!paid_amount || !due_amount || !forecast_amount || !total_amount || !arrears_amount) {
    return null
  }

  // Rounded down, so that 100% means that everything is paid.
  const describeShare = () =>
    t('home.shareOfTotal', {
      percent: formatPercent(Big(paid_amount).times(100).div(total_amount).toFixed(0, Big.roundDown)),
      total: formatShortMoney(total_amount, currency),
    })

  return (
    <Card>
      <Headline
        label={t('home.collectedIn', { month: formatMonthName(dashboard.month) })}
        value={formatShortMoney(paid_amount, currency)}
        badge={isPositive(total_amount) ? { label: describeShare(), tone: 'success' } : undefined}
      />
      <ProgressSummary
        currency={currency}
        parts={[
          { label: t('home.paid'), amount: paid_amount, color: 'chartPaid' },
          { label: t('home.due'), amount: due_amount, color: 'chartDue' },
          { label: t('home.forecast'), amount: forecast_amount, color: 'chartForecast' },
        ]}
      />
      {isPositive(arrears_amount) && (
        <Notice
          tone="warning"
          icon="history"
          message={t('home.arrears', { amount: formatShortMoney(arrears_amount, currency) })}
          action={{ label: t('home.view'), onPress: () => navigation.push('Billing') }}
        />
      )}
    </Card>
  )
}

export default MonthCard
