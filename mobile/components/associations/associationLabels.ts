import type { BadgeProps } from '@/components/common/Badge'
import { t } from '@/lang/i18n'
import type { Budget, Fund, SplitMethod } from '@/services/generated/api.schemas'
import { formatDate } from '@/utils/dates'
import { formatShortMoney } from '@/utils/money'
import { formatArea, formatNumber, formatQuantity } from '@/utils/numbers'

export const formatConsumption = (consumption: string, unit: string): string =>
  formatQuantity(consumption, unit, 3)

/** Returns what a unit's part was calculated from, or null for an equal split. */
export const describeWeight = (weight: string, method: SplitMethod): string | null => {
  if (method === 'equal') {
    return null
  }
  return method === 'ownership_share'
    ? t('associations.share', { share: formatNumber(weight, 6) })
    : formatArea(weight)
}

export const describeBudgetPeriod = ({
  start_date,
  end_date,
}: Pick<Budget, 'start_date' | 'end_date'>): string =>
  end_date < start_date
    ? t('associations.budget.withdrawn')
    : `${formatDate(start_date)} – ${formatDate(end_date)}`

export const getFundBadge = ({ is_low, alert_threshold, currency }: Fund): BadgeProps | undefined =>
  is_low && alert_threshold
    ? {
        label: t('associations.fund.low', { amount: formatShortMoney(alert_threshold, currency) }),
        tone: 'warning',
      }
    : undefined
