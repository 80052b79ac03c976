import CollectionsProgress from '@/components/accounts/CollectionsProgress'
import { getReportMoney } from '@/components/accounts/reportMoney'
import Card from '@/components/common/Card'
import Headline from '@/components/common/Headline'
import Notice from '@/components/common/Notice'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Dashboard } from '@/services/generated/api.schemas'
import { formatMonthName } from '@/utils/dates'
import { isPositive } from '@/utils/money'
import { formatProgress } from '@/utils/numbers'

interface MonthCardProps {
  dashboard: Dashboard
}

const MonthCard = ({ dashboard }: MonthCardProps) => {
  const navigation = useAppNavigation()
  const money = getReportMoney(dashboard)
  const { paid_amount, due_amount, forecast_amount, total_amount, arrears_amount } = dashboard
  if (!paid_amount || !due_amount || !forecast_amount || !total_amount || !arrears_amount) {
    return null
  }

  const describeShare = () =>
    t('home.shareOfTotal', {
      percent: formatProgress(paid_amount, total_amount),
      total: money.formatHeadline(total_amount),
    })

  return (
    <Card>
      <Headline
        label={t('home.collectedIn', { month: formatMonthName(dashboard.month) })}
        value={money.formatHeadline(paid_amount)}
        badge={isPositive(total_amount) ? { label: describeShare(), tone: 'success' } : undefined}
      />
      <CollectionsProgress totals={{ paid_amount, due_amount, forecast_amount }} money={money} />
      {isPositive(arrears_amount) && (
        <Notice
          tone="warning"
          icon="history"
          message={t('home.arrears', { amount: money.formatHeadline(arrears_amount) })}
          action={{ label: t('home.view'), onPress: () => navigation.push('Billing') }}
        />
      )}
    </Card>
  )
}

export default MonthCard
