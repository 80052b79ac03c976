import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import AppBarButton from '@/components/common/AppBarButton'
import AppText from '@/components/common/AppText'
import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import Columns from '@/components/common/Columns'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import DetailRow from '@/components/common/DetailRow'
import PhotoGrid from '@/components/common/PhotoGrid'
import QueryScreen from '@/components/common/QueryScreen'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import DocumentTile from '@/components/documents/DocumentTile'
import { isImageDocument } from '@/components/documents/documentValues'
import ShareLinks from '@/components/documents/ShareLinks'
import { usePermission } from '@/context/MembershipContext'
import { useDeleteDocument, useDocument, useShareDocument } from '@/hooks/api/documents'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { DocumentDetail } from '@/services/generated/api.schemas'
import { formatDate } from '@/utils/dates'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

const DocumentView = ({ document }: { document: DocumentDetail }) => {
  const navigation = useAppNavigation()
  const openRecord = useOpenRecord()
  const canManage = usePermission('manage_leases')
  const isPayer = usePermission('view_own_account')
  const { shareDocument, isSharing } = useShareDocument(document)
  const deleteDocument = useDeleteDocument()
  const [isDeleting, setIsDeleting] = useState(false)
  const { id, title, tags, media, record_type, record_id } = document
  const openSource = record_type && record_id ? openRecord(record_type, record_id) : undefined

  return (
    <Screen
      title={t('documents.document')}
      subtitle={getUnitName(document)}
      actions={
        canManage && (
          <>
            <AppBarButton
              icon="pencil-outline"
              label={t('documents.edit')}
              onPress={() => navigation.navigate('EditDocument', { id })}
            />
            {document.kind === 'upload' && (
              <AppBarButton
                icon="delete-outline"
                label={t('documents.delete')}
                onPress={() => setIsDeleting(true)}
              />
            )}
          </>
        )
      }
    >
      <ScrollBody>
        <Card>
          {media && isImageDocument(document) ? (
            <PhotoGrid photos={[media]} />
          ) : (
            <View style={styles.tile}>
              <DocumentTile document={document} />
            </View>
          )}
          <View>
            <AppText variant="title">{title}</AppText>
            <AppText variant="secondary">{document.file_name}</AppText>
          </View>
          <Columns minColumnWidth={130}>
            <Button isCompact label={t('documents.open')} isLoading={isSharing} onPress={shareDocument} />
            {openSource && (
              <Button isCompact variant="outlined" label={t('documents.openRecord')} onPress={openSource} />
            )}
          </Columns>
        </Card>
        <RowCard>
          <DetailRow label={t('documents.added')} value={formatDate(document.created_at)} />
          {tags.length > 0 && <DetailRow label={t('documents.tags')} value={joinDetails(...tags)} />}
          {!isPayer && (
            <DetailRow
              label={t('documents.visibleTo')}
              value={document.payer_name ?? t('documents.teamOnly')}
            />
          )}
        </RowCard>
        {(canManage || isPayer) && <ShareLinks documentId={id} />}
      </ScrollBody>
      {isDeleting && (
        <ConfirmDialog
          isDestructive
          title={t('documents.delete')}
          message={t('documents.deleteMessage', { title })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteDocument.mutateAsync(id).then(() => navigation.goBack())}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  )
}

const DocumentDetailScreen = ({ route }: RouteProps<'DocumentDetail'>) => (
  <QueryScreen title={t('documents.document')} query={useDocument(route.params.id)}>
    {(document) => <DocumentView document={document} />}
  </QueryScreen>
)

const styles = StyleSheet.create({
  tile: { alignSelf: 'flex-start' },
})

export default DocumentDetailScreen
