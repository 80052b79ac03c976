import type { PropsWithChildren } from 'react'

import type { BadgeProps } from '@/components/common/Badge'
import Card from '@/components/common/Card'
import Headline from '@/components/common/Headline'
import ProgressSummary from '@/components/common/ProgressSummary'
import { usePermission } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import type { SaleCollections } from '@/services/generated/api.schemas'
import { formatShortMoney, isPositive } from '@/utils/money'

interface SaleProgressCardProps extends PropsWithChildren {
  collections: SaleCollections
  /** Shown while nothing is due. */
  badge?: BadgeProps
}

const SaleProgressCard = ({ collections, badge, children }: SaleProgressCardProps) => {
  const isSeller = usePermission('view_billing')
  const { currency, collected_amount, due_amount, overdue_amount, upcoming_amount, total_amount } =
    collections

  const getBadge = (): BadgeProps | undefined => {
    if (isPositive(overdue_amount)) {
      return {
        label: t('sales.overdueAmount', { amount: formatShortMoney(overdue_amount, currency) }),
        tone: 'danger',
      }
    }
    return isPositive(due_amount)
      ? { label: t('sales.dueAmount', { amount: formatShortMoney(due_amount, currency) }), tone: 'warning' }
      : badge
  }
  const parts = [
    { label: t('home.paid'), amount: collected_amount, color: 'chartPaid' },
    { label: t('billing.statuses.overdue'), amount: overdue_amount, color: 'chartOverdue' },
    { label: t('home.due'), amount: due_amount, color: 'chartDue' },
    { label: t('sales.toCome'), amount: upcoming_amount, color: 'chartForecast' },
  ] as const

  return (
    <Card>
      <Headline
        label={t(isSeller ? 'sales.collectedOf' : 'sales.paidOf', {
          total: formatShortMoney(total_amount, currency),
        })}
        value={formatShortMoney(collected_amount, currency)}
        badge={getBadge()}
      />
      <ProgressSummary currency={currency} parts={parts.filter(({ amount }) => isPositive(amount))} />
      {children}
    </Card>
  )
}

export default SaleProgressCard
