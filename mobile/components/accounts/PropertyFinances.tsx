import ProfitSection from '@/components/accounts/ProfitSection'
import type { Property } from '@/services/generated/api.schemas'
import { getPresetRange } from '@/utils/dateRanges'

const PropertyFinances = ({ property }: { property: Property }) => (
  <ProfitSection
    scope={{ property: property.id }}
    subject={property.name}
    initialRange={getPresetRange('last6Months', property.time_zone)}
  />
)

export default PropertyFinances
