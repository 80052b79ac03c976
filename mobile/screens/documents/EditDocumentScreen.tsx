import QueryScreen from '@/components/common/QueryScreen'
import ScopedDocumentForm from '@/components/documents/ScopedDocumentForm'
import { useDocument } from '@/hooks/api/documents'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const EditDocumentScreen = ({ route }: RouteProps<'EditDocument'>) => (
  <QueryScreen title={t('documents.edit')} query={useDocument(route.params.id)}>
    {(document) => (
      <ScopedDocumentForm
        document={document}
        unitId={document.unit ?? undefined}
        propertyId={document.property ?? undefined}
      />
    )}
  </QueryScreen>
)

export default EditDocumentScreen
