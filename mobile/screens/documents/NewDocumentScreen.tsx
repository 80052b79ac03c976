import ScopedDocumentForm from '@/components/documents/ScopedDocumentForm'
import type { RouteProps } from '@/navigation/types'

const NewDocumentScreen = ({ route: { params } }: RouteProps<'NewDocument'>) => (
  <ScopedDocumentForm unitId={params?.unitId} propertyId={params?.propertyId} />
)

export default NewDocumentScreen
