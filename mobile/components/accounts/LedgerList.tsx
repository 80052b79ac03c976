import type { ReactNode } from 'react'

import LedgerRow from '@/components/accounts/LedgerRow'
import PagedList, { type FloatingActionProps } from '@/components/common/PagedList'
import SearchBar from '@/components/common/SearchBar'
import { useLedgerEntries } from '@/hooks/api/accounts'
import { useSearch } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'
import type { ListLedgerEntriesParams } from '@/services/generated/api.schemas'
import { formatDate } from '@/utils/dates'

interface LedgerListProps extends FloatingActionProps {
  filter: ListLedgerEntriesParams
  header?: ReactNode
}

const LedgerList = ({ filter, header, floatingAction }: LedgerListProps) => {
  const search = useSearch()
  return (
    <PagedList
      query={useLedgerEntries({ ...filter, search: search.query })}
      header={
        <>
          {header}
          <SearchBar search={search} placeholder={t('accounts.ledgerSearch')} />
        </>
      }
      isFiltered={search.query !== undefined}
      getSection={(entry) => ({ title: formatDate(entry.date) })}
      renderRow={(entry) => <LedgerRow entry={entry} />}
      floatingAction={floatingAction}
      emptyState={{
        icon: 'book-open-outline',
        title: t('accounts.emptyTitle'),
        message: t('accounts.empty'),
      }}
    />
  )
}

export default LedgerList
