import { t } from '@/lang/i18n'
import type { BillingAccount } from '@/services/generated/api.schemas'
import { formatMoney, isPositive } from '@/utils/money'

/** Says which balance passes to `name` with an unassigned `account`, or returns null if none does. */
export const describeTakeOver = (account: BillingAccount | undefined, name: string): string | null => {
  if (account && isPositive(account.balance_due)) {
    return t('units.takeOver', { amount: formatMoney(account.balance_due, account.currency), name })
  }
  if (account && isPositive(account.credit_amount)) {
    return t('units.takeOverCredit', { amount: formatMoney(account.credit_amount, account.currency), name })
  }
  return null
}
