import Button from '@/components/common/Button'
import ListRow from '@/components/common/ListRow'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Skeleton from '@/components/common/Skeleton'
import Tile from '@/components/common/Tile'
import DocumentListRow from '@/components/documents/DocumentListRow'
import type { DocumentScope } from '@/components/documents/documentValues'
import { usePermission } from '@/context/MembershipContext'
import { useDocuments } from '@/hooks/api/documents'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'

interface RecentDocumentsProps extends DocumentScope {
  count: number
}

const RecentDocuments = ({ count, ...scope }: RecentDocumentsProps) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_leases')
  const query = useDocuments({ property: scope.propertyId, unit: scope.unitId, page_size: count })
  return (
    <>
      <SectionHeader
        title={t('documents.title')}
        action={
          canManage && { label: t('documents.add'), onPress: () => navigation.navigate('NewDocument', scope) }
        }
      />
      <QueryView query={query} skeleton={<Skeleton rowCount={2} />}>
        {(documents) => (
          <RowCard>
            {documents.map((document) => (
              <DocumentListRow key={document.id} document={document} isInUnit={!!scope.unitId} />
            ))}
            {documents.length === 0 && (
              <ListRow
                title={t('documents.emptyTitle')}
                subtitle={t('documents.empty')}
                leading={<Tile icon="folder-outline" tone="neutral" />}
              />
            )}
            {query.hasNextPage && (
              <Button
                variant="text"
                label={t('common.seeAll')}
                onPress={() => navigation.push('Documents', scope)}
              />
            )}
          </RowCard>
        )}
      </QueryView>
    </>
  )
}

export default RecentDocuments
