import type { BadgeProps } from '@/components/common/Badge'
import type { IconName } from '@/components/common/Icon'
import { t } from '@/lang/i18n'
import {
  type BillingAccount,
  type InvoiceStatus,
  type LateFeeRule,
  PaymentMethod,
} from '@/services/generated/api.schemas'
import type { Tone } from '@/theme/colors'
import { formatShortDate } from '@/utils/dates'
import { formatMoney, formatShortMoney, isPositive } from '@/utils/money'
import { formatPercent } from '@/utils/numbers'
import { buildOptions } from '@/utils/options'
import { joinDetails } from '@/utils/text'

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  scheduled: 'info',
  due: 'warning',
  partial: 'warning',
  paid: 'success',
  overdue: 'danger',
  void: 'neutral',
}

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  bank: 'bank-outline',
  cash: 'cash',
  card: 'credit-card-outline',
  other: 'hand-coin-outline',
}

export const buildMethodOptions = () =>
  buildOptions(PaymentMethod, (method) => t(`billing.methods.${method}`))

export const getStatusBadge = (status: InvoiceStatus): BadgeProps => ({
  label: t(`billing.statuses.${status}`),
  tone: STATUS_TONES[status],
})

export const getReversalBadge = (payment: { reversal_date: string | null }): BadgeProps | undefined =>
  payment.reversal_date ? { label: t('billing.payment.reversed'), tone: 'danger' } : undefined

export const getPayerName = (row: { payer_name: string | null }): string =>
  row.payer_name ?? t('billing.noPayer')

export const describeDueDate = (dueDate: string | null): string =>
  dueDate ? t('billing.dueOn', { date: formatShortDate(dueDate) }) : t('billing.noDueDate')

export const describeBalance = ({ balance_due, credit_amount, currency }: BillingAccount): string => {
  if (isPositive(balance_due)) {
    return t('billing.account.owes', { amount: formatMoney(balance_due, currency) })
  }
  return isPositive(credit_amount)
    ? t('billing.account.inCredit', { amount: formatMoney(credit_amount, currency) })
    : t('billing.account.paidUp')
}

/** Returns the balance due, or else the next invoice's, or else an empty string. */
export const getPayableAmount = ({ balance_due, next_invoice }: BillingAccount): string =>
  isPositive(balance_due) ? balance_due : (next_invoice?.outstanding_amount ?? '')

export const getAccountBadge = ({ balance_due, days_late }: BillingAccount): BadgeProps => {
  if (days_late > 0) {
    return { label: t('billing.daysLate', { count: days_late }), tone: 'danger' }
  }
  return isPositive(balance_due)
    ? getStatusBadge('due')
    : { label: t('billing.account.paidUp'), tone: 'success' }
}

export const describeLateFeeRule = (rule: LateFeeRule | null, currency: string): string => {
  if (!rule || !isPositive(rule.value)) {
    return t('charges.lateFee.none')
  }
  const fee = rule.type === 'flat' ? formatShortMoney(rule.value, currency) : formatPercent(rule.value, 4)
  return joinDetails(
    t('charges.lateFee.summary', { fee, count: Math.max(rule.grace_days, 1) }),
    rule.cap_percent && t('charges.lateFee.capSummary', { percent: formatPercent(rule.cap_percent, 4) }),
  )
}
