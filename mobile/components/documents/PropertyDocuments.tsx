import RecentDocuments from '@/components/documents/RecentDocuments'
import type { Property } from '@/services/generated/api.schemas'

const PropertyDocuments = ({ property }: { property: Property }) => (
  <RecentDocuments propertyId={property.id} count={10} />
)

export default PropertyDocuments
