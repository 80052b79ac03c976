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
    <>
      <PagedList
        query={useDocuments({ property: scope.propertyId, unit: scope.unitId, kind, search: search.query })}
        header={
          <>
            {header}
            <SearchBar search={search} placeholder={t('documents.searchPlaceholder')} />
            <FilterChips
              options={buildOptions(['all', ...Object.values(DocumentKind)], (value) => t(value === 'all' ? 'common.all' : `documents.kinds.${value}`))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        renderRow={(document) => <DocumentListRow document={document} />}
        getSection={({ created_at }) => ({ title: formatMonthAndYear(created_at) })}
        isFiltered={!!(search.query || kind)}
        emptyState={{ icon: 'folder-outline', title: t('documents.emptyTitle'), message: t('documents.empty') }}
      />
      {canManage && <FloatingButton label={t('documents.add')} onPress={() => navigation.navigate('NewDocument', scope)} />}
    </>
  )
}

export default DocumentList
