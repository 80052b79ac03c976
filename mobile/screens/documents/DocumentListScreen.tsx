import Screen from '@/components/common/Screen'
import DocumentList from '@/components/documents/DocumentList'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const DocumentListScreen = ({ route: { params } }: RouteProps<'Documents'>) => (
  <Screen title={t('documents.title')}>
    <DocumentList unitId={params?.unitId} propertyId={params?.propertyId} />
  </Screen>
)

export default DocumentListScreen
