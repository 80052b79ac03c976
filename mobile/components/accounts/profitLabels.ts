import type { ReportMoney } from '@/components/accounts/reportMoney'
import type { BadgeProps } from '@/components/common/Badge'
import { t } from '@/lang/i18n'
import type { PeriodProfit, ProfitAndLoss } from '@/services/generated/api.schemas'
import type { ColorName } from '@/theme/colors'
import { isPositive } from '@/utils/money'
import { formatPercent } from '@/utils/numbers'

type Totals = Pick<PeriodProfit, 'income' | 'expense' | 'profit'>

export const isLoss = ({ profit }: Totals): boolean => Number(profit) < 0

export const getProfitValue = (
  totals: Totals,
  money: ReportMoney,
): { value: string; valueColor?: ColorName } => ({
  value: money.formatAmount(totals.profit),
  valueColor: isLoss(totals) ? 'danger' : undefined,
})

export const describeInAndOut = ({ income, expense }: Totals, money: ReportMoney): string =>
  t('accounts.inAndOut', { income: money.formatHeadline(income), expense: money.formatHeadline(expense) })

export const describeMargin = ({ income, profit }: Totals): string | false =>
  isPositive(income) &&
  t('accounts.margin', { percent: formatPercent((100 * Number(profit)) / Number(income)) })

/** A percentage has no meaning unless the previous period made a profit. */
export const findChangeBadge = ({ profit, previous }: ProfitAndLoss): BadgeProps | undefined => {
  if (!isPositive(previous.profit) || profit === previous.profit) {
    return undefined
  }
  const change = 100 * (Number(profit) / Number(previous.profit) - 1)
  const percent = formatPercent(Math.abs(change), 1)
  return change > 0
    ? { label: t('accounts.changeUp', { percent }), tone: 'success' }
    : { label: t('accounts.changeDown', { percent }), tone: 'warning' }
}
