import { useState } from 'react'

import PayerRow from '@/components/billing/PayerRow'
import FilterChips from '@/components/common/FilterChips'
import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import SearchBar from '@/components/common/SearchBar'
import { usePayableAccounts } from '@/hooks/api/payableAccounts'
import { useSearch } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'
import type { BillingAccount } from '@/services/generated/api.schemas'
import { buildOptions } from '@/utils/options'

interface PayerPickerProps {
  onSelect: (account: BillingAccount) => void
}

const PayerPicker = ({ onSelect }: PayerPickerProps) => {
  const search = useSearch()
  const [filter, setFilter] = useState<'owing' | 'everyone'>('owing')
  const isOwingOnly = filter === 'owing' && !search.query
  const accounts = usePayableAccounts({ search: search.query, has_balance: isOwingOnly || undefined })

  return (
    <Screen title={t('billing.payment.record')} subtitle={t('billing.payment.whoPaid')} backIcon="close">
      <PagedList
        query={accounts}
        header={
          <>
            <SearchBar search={search} placeholder={t('properties.unitSearchPlaceholder')} />
            {!search.query && (
              <FilterChips
                options={buildOptions(['owing', 'everyone'], (value) => t(`billing.payment.${value}`))}
                value={filter}
                onChange={setFilter}
              />
            )}
          </>
        }
        renderRow={(account) => <PayerRow account={account} onPress={() => onSelect(account)} />}
        isFiltered={!!search.query}
        emptyState={
          isOwingOnly
            ? {
                icon: 'check',
                tone: 'success',
                title: t('billing.nothingOpenTitle'),
                message: t('billing.payment.nobodyOwes'),
              }
            : {
                icon: 'account-cash-outline',
                title: t('billing.payment.noAccountsTitle'),
                message: t('billing.payment.noAccounts'),
              }
        }
      />
    </Screen>
  )
}

export default PayerPicker
