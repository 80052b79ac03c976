import { describeDueDate, getStatusBadge } from '@/components/billing/billingLabels'
import type { BadgeProps } from '@/components/common/Badge'
import type { IconName } from '@/components/common/Icon'
import type { TimelineItem } from '@/components/common/Timeline'
import { t } from '@/lang/i18n'
import type { PaymentPlan, Stage, StageStatus } from '@/services/generated/api.schemas'
import type { ColorName, Tone } from '@/theme/colors'
import { formatDate } from '@/utils/dates'
import { formatShortMoney, isPositive } from '@/utils/money'
import { formatPercent } from '@/utils/numbers'
import { joinDetails } from '@/utils/text'

const STAGE_STYLES: Record<StageStatus, { icon: IconName; color: ColorName; tone: Tone }> = {
  pending: { icon: 'circle-outline', color: 'outline', tone: 'neutral' },
  due: { icon: 'circle-outline', color: 'chartDue', tone: 'warning' },
  partial: { icon: 'circle-half-full', color: 'chartDue', tone: 'warning' },
  paid: { icon: 'check-circle', color: 'chartPaid', tone: 'success' },
  cancelled: { icon: 'close-circle-outline', color: 'outline', tone: 'neutral' },
}

export const isPaidInFull = ({ collections }: PaymentPlan): boolean =>
  collections.collected_amount === collections.total_amount

export const getPlanBadge = (plan: PaymentPlan): BadgeProps => {
  if (isPositive(plan.collections.overdue_amount)) {
    return getStatusBadge('overdue')
  }
  if (isPositive(plan.collections.due_amount)) {
    return getStatusBadge('due')
  }
  if (plan.status !== 'sold') {
    return {
      label: t(`sales.statuses.${plan.status}`),
      tone: plan.status === 'cancelled' ? 'neutral' : 'info',
    }
  }
  return { label: t(isPaidInFull(plan) ? 'sales.paidInFull' : 'sales.onTrack'), tone: 'success' }
}

const describeTrigger = ({
  due_date,
  milestone_name: milestone,
  days_after_milestone: count,
}: Stage): string => {
  if (due_date || !milestone) {
    return describeDueDate(due_date)
  }
  return count
    ? t('sales.stages.afterMilestone', { count, milestone })
    : t('sales.stages.atMilestone', { milestone })
}

const describeProgress = (stage: Stage, currency: string): string => {
  if (stage.status === 'paid' && stage.last_payment_date) {
    return t('sales.stages.paidOn', { date: formatDate(stage.last_payment_date) })
  }
  return joinDetails(
    stage.status === 'partial' &&
      t('sales.stages.paidAmount', { amount: formatShortMoney(stage.paid_amount, currency) }),
    describeTrigger(stage),
    isPositive(stage.late_fee_amount) &&
      `${t('billing.detail.lateFee')} ${formatShortMoney(stage.late_fee_amount, currency)}`,
  )
}

export const describeStage = (stage: Stage, currency: string): TimelineItem => {
  const { icon, color, tone } = STAGE_STYLES[stage.status]
  return {
    id: stage.id,
    title: joinDetails(stage.name, formatPercent(stage.percent, 2)),
    subtitle: describeProgress(stage, currency),
    value: formatShortMoney(stage.amount, currency),
    marker: { icon, color: stage.is_overdue ? 'chartOverdue' : color },
    badge: stage.is_overdue
      ? getStatusBadge('overdue')
      : { label: t(`sales.stages.statuses.${stage.status}`), tone },
  }
}
