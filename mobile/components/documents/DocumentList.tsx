import { type ReactNode, useState } from 'react'

import FilterChips from '@/components/common/FilterChips'
import PagedList from '@/components/common/PagedList'
import SearchBar from '@/components/common/SearchBar'
import DocumentListRow from '@/components/documents/DocumentListRow'
import type { DocumentScope } from '@/components/documents/documentValues'
import { usePermission } from '@/context/MembershipContext'
import { useDocuments } from '@/hooks/api/documents'
import { useSearch } from '@/hooks/useSearch'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { DocumentKind } from '@/services/generated/api.schemas'
import { formatMonthAndYear } from '@/utils/dates'
import { buildOptions } from '@/utils/options'

interface DocumentListProps extends DocumentScope {
  header?: ReactNode
}

const DocumentList = ({ header, ...scope }: DocumentListProps) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_leases')
  const search = useSearch()
  const [filter, setFilter] = useState<DocumentKind | 'all'>('all')
  const kind = filter === 'all' ? undefined : [filter]
  return (
    <PagedList
      query={useDocuments({ property: scope.propertyId, unit: scope.unitId, kind, search: search.query })}
      header={
        <>
          {header}
          <SearchBar search={search} placeholder={t('documents.searchPlaceholder')} />
          <FilterChips
            options={buildOptions(['all', ...Object.values(DocumentKind)], (value) =>
              t(value === 'all' ? 'common.all' : `documents.kinds.${value}`),
            )}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      renderRow={(document) => <DocumentListRow document={document} />}
      getSection={({ created_at }) => ({ title: formatMonthAndYear(created_at) })}
      isFiltered={!!(search.query || kind)}
      emptyState={{
        icon: 'folder-outline',
        title: t('documents.emptyTitle'),
        message: t('documents.empty'),
      }}
      floatingAction={
        canManage && { label: t('documents.add'), onPress: () => navigation.navigate('NewDocument', scope) }
      }
    />
  )
}

export default DocumentList
