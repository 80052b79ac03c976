import { type ReactNode, useState } from 'react'

import FilterChips from '@/components/common/FilterChips'
import PagedList from '@/components/common/PagedList'
import SearchBar from '@/components/common/SearchBar'
import LeaseRow from '@/components/leases/LeaseRow'
import { usePermission } from '@/context/MembershipContext'
import { useLeases } from '@/hooks/api/leases'
import { useSearch } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { buildOptions } from '@/utils/options'

const STATUS_FILTERS = ['all', 'active', 'expiring', 'draft', 'expired', 'ended'] as const

interface LeaseListProps {
  header: ReactNode
  propertyId?: string
}

const LeaseList = ({ header, propertyId }: LeaseListProps) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_leases')
  const search = useSearch()
  const [filter, setFilter] = useState<(typeof STATUS_FILTERS)[number]>('all')
  const status = filter === 'all' ? undefined : filter
  return (
    <PagedList
      query={useLeases({ property: propertyId, status, search: search.query })}
      header={
        <>
          {header}
          <SearchBar search={search} placeholder={t('leases.searchPlaceholder')} />
          <FilterChips
            options={buildOptions(STATUS_FILTERS, (value) =>
              t(value === 'all' ? 'common.all' : `leases.statuses.${value}`),
            )}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      renderRow={(lease) => <LeaseRow lease={lease} />}
      isFiltered={!!(search.query || status)}
      emptyState={{ icon: 'file-sign', title: t('leases.emptyTitle'), message: t('leases.empty') }}
      floatingAction={canManage && { label: t('leases.add'), onPress: () => navigation.navigate('NewLease') }}
    />
  )
}

export default LeaseList
