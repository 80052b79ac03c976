import AllocationForm from '@/components/associations/AllocationForm'
import QueryScreen from '@/components/common/QueryScreen'
import { useCostAllocation } from '@/hooks/api/associations'
import { useProperty } from '@/hooks/api/properties'
import { useAllUnits } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { CostAllocationDetail } from '@/services/generated/api.schemas'

const PropertyAllocationForm = ({
  propertyId,
  previous,
}: {
  propertyId: string
  previous?: CostAllocationDetail
}) => {
  const title = t('associations.bills.add')
  const unitsQuery = useAllUnits(propertyId)
  return (
    <QueryScreen title={title} query={useProperty(propertyId)}>
      {(property) => (
        <QueryScreen title={title} query={unitsQuery}>
          {(units) => (
            <AllocationForm key={units.length} property={property} units={units} previous={previous} />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  )
}

const NextAllocationForm = ({ previousId }: { previousId: string }) => (
  <QueryScreen title={t('associations.bills.add')} query={useCostAllocation(previousId)}>
    {(previous) => <PropertyAllocationForm propertyId={previous.property} previous={previous} />}
  </QueryScreen>
)

const NewCostAllocationScreen = ({ route: { params } }: RouteProps<'NewCostAllocation'>) =>
  params.previousId ? (
    <NextAllocationForm previousId={params.previousId} />
  ) : (
    <PropertyAllocationForm propertyId={params.propertyId} />
  )

export default NewCostAllocationScreen
