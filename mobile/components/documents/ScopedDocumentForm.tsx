import QueryScreen from '@/components/common/QueryScreen'
import DocumentForm from '@/components/documents/DocumentForm'
import type { DocumentScope } from '@/components/documents/documentValues'
import { useProperty } from '@/hooks/api/properties'
import { useUnit } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import type { DocumentDetail } from '@/services/generated/api.schemas'

interface LoaderProps {
  id: string
  document?: DocumentDetail
}

const UnitDocumentForm = ({ id, document }: LoaderProps) => (
  <QueryScreen title={t('documents.document')} query={useUnit(id)}>
    {(unit) => <DocumentForm document={document} unit={unit} />}
  </QueryScreen>
)

const PropertyDocumentForm = ({ id, document }: LoaderProps) => (
  <QueryScreen title={t('documents.document')} query={useProperty(id)}>
    {(property) => <DocumentForm document={document} property={property} />}
  </QueryScreen>
)

/** Loads the unit or property that the document form starts with. */
const ScopedDocumentForm = ({
  unitId,
  propertyId,
  document,
}: DocumentScope & { document?: DocumentDetail }) => {
  if (unitId) {
    return <UnitDocumentForm id={unitId} document={document} />
  }
  return propertyId ? (
    <PropertyDocumentForm id={propertyId} document={document} />
  ) : (
    <DocumentForm document={document} />
  )
}

export default ScopedDocumentForm
