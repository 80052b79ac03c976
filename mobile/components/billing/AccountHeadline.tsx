import { getAccountBadge } from '@/components/billing/billingLabels'
import Headline from '@/components/common/Headline'
import { t } from '@/lang/i18n'
import type { BillingAccount } from '@/services/generated/api.schemas'
import { formatShortDate } from '@/utils/dates'
import { formatMoney, isPositive } from '@/utils/money'
import { joinDetails } from '@/utils/text'

interface AccountHeadlineProps {
  account: BillingAccount
}

const AccountHeadline = ({ account }: AccountHeadlineProps) => {
  const { next_invoice, credit_amount, currency } = account
  return (
    <Headline
      label={t('billing.account.balanceDue')}
      value={formatMoney(account.balance_due, currency)}
      badge={getAccountBadge(account)}
      caption={joinDetails(
        isPositive(credit_amount) &&
          t('billing.account.inCredit', { amount: formatMoney(credit_amount, currency) }),
        next_invoice?.due_date &&
          t('billing.account.nextInvoice', {
            amount: formatMoney(next_invoice.outstanding_amount, currency),
            date: formatShortDate(next_invoice.due_date),
          }),
      )}
    />
  )
}

export default AccountHeadline
