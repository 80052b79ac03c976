import RatePendingNotice from '@/components/accounts/RatePendingNotice'
import Card from '@/components/common/Card'
import StatRow, { type Stat } from '@/components/common/StatRow'
import { t } from '@/lang/i18n'
import type { PropertyOverview } from '@/services/generated/api.schemas'
import { formatMonthName } from '@/utils/dates'
import { formatShortMoney, isPositive } from '@/utils/money'
import { formatPercent } from '@/utils/numbers'

interface PropertyFiguresProps {
  figures: Omit<PropertyOverview, 'property'>
  currency: string
}

const PropertyFigures = ({ figures, currency }: PropertyFiguresProps) => {
  const { overdue_amount, profit_amount, rate_pending_count } = figures
  const stats: Stat[] = [
    {
      label: t('units.occupancy'),
      value: formatPercent((100 * figures.occupied_unit_count) / figures.unit_count),
    },
  ]
  if (overdue_amount !== null) {
    stats.push({
      label: t('billing.statuses.overdue'),
      value: formatShortMoney(overdue_amount, currency),
      valueColor: isPositive(overdue_amount) ? 'danger' : undefined,
    })
  }
  if (profit_amount !== null) {
    stats.push({
      label: t('units.profitIn', { month: formatMonthName(figures.month) }),
      value: formatShortMoney(profit_amount, figures.profit_currency),
    })
  }
  return (
    <Card>
      <StatRow isLarge stats={stats} />
      {rate_pending_count > 0 && (
        <RatePendingNotice message={t('home.ratePending', { count: rate_pending_count })} />
      )}
    </Card>
  )
}

export default PropertyFigures
