import RecentDocuments from '@/components/documents/RecentDocuments'
import type { Unit } from '@/services/generated/api.schemas'

const UnitDocuments = ({ unit }: { unit: Unit }) => <RecentDocuments unitId={unit.id} count={3} />

export default UnitDocuments
