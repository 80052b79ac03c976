import PlannedChanges from '@/components/properties/PlannedChanges'
import type { Unit } from '@/services/generated/api.schemas'

const UnitPlannedChanges = ({ unit }: { unit: Unit }) => <PlannedChanges filter={{ unit: unit.id }} />

export default UnitPlannedChanges
