import type { ListQuery } from '@/components/common/PagedList'
import type { QueryState } from '@/components/common/QueryView'
import { useIsOnline } from '@/context/OfflineContext'
import { useBillingAccount, useBillingAccounts } from '@/hooks/api/billingAccounts'
import { usePrefetchedAccounts } from '@/offline/prefetchedAccounts'
import { isTransientError } from '@/services/apiErrors'
import type { BillingAccount } from '@/services/generated/api.schemas'
import { isPositive } from '@/utils/money'
import { normalizeText } from '@/utils/text'

interface AccountFilter {
  search?: string
  has_balance?: true
}

const filterAccounts = (
  accounts: BillingAccount[],
  { search, has_balance }: AccountFilter,
): BillingAccount[] => {
  const words = normalizeText(search ?? '').split(/\s+/)
  const matchesSearch = ({ payer_name, property_name, unit_label, payment_reference }: BillingAccount) => {
    const text = normalizeText([payer_name, property_name, unit_label].join(' '))
    return words.every((word) => text.includes(word)) || words.join('') === payment_reference.toLowerCase()
  }
  return accounts.filter(
    (account) => (!has_balance || isPositive(account.balance_due)) && (!search || matchesSearch(account)),
  )
}

/** Lists accounts from the server, or from the prefetched accounts while it cannot be reached. */
export const usePayableAccounts = (filter: AccountFilter): ListQuery<BillingAccount> => {
  const query = useBillingAccounts(filter)
  const isUnavailable = !useIsOnline() || isTransientError(query.error)
  const accounts = usePrefetchedAccounts(isUnavailable, query.hasNextPage ? 0 : query.dataUpdatedAt)
  return accounts ? { data: filterAccounts(accounts, filter), error: null, refetch: query.refetch } : query
}

/** Reads one account from the server, or from the prefetched accounts while it cannot be reached. */
export const usePayableAccount = (id: string): QueryState<BillingAccount> => {
  const query = useBillingAccount(id)
  // Without data the fallback must outlast a reconnect, or the open form would unmount during the refetch.
  const isUnavailable = !useIsOnline() || (!query.data && query.errorUpdateCount > 0)
  const account = usePrefetchedAccounts(isUnavailable, query.dataUpdatedAt)?.find((row) => row.id === id)
  return account ? { data: account, error: query.error, refetch: query.refetch } : query
}
