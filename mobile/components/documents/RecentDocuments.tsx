interface RecentDocumentsProps extends DocumentScope {
  count: number
}

const RecentDocuments = ({ count, ...scope }: RecentDocumentsProps) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_leases')
  const query = useDocuments({ property: scope.propertyId, unit: scope.unitId, page_size: count })
  return (
    <>
      <SectionHeader title={t('documents.title')} action={canManage && { label: t('documents.add'), onPress: () => navigation.navigate('NewDocument', scope) }} />
      <QueryView query={query} skeleton={<Skeleton rowCount={2} />}>
        {(documents) => (
          <RowCard>
            {documents.map((document) => <DocumentListRow key={document.id} document={document} isInUnit={!!scope.unitId} />)}
            {documents.length === 0 && <ListRow title={t('documents.emptyTitle')} subtitle={t('documents.empty')} leading={<Tile icon="folder-outline" tone="neutral" />} />}
            {query.hasNextPage && <ListRow title={t('common.seeAll')} onPress={() => navigation.push('Documents', scope)} />}
          </RowCard>
        )}
      </QueryView>
    </>
  )
}

export default RecentDocuments
