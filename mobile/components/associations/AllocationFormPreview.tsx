import { type Control, useWatch } from 'react-hook-form'

import { type AllocationValues, buildAllocationRequest } from '@/components/associations/allocationValues'
import CostShares from '@/components/associations/CostShares'
import Notice from '@/components/common/Notice'
import { useCostAllocationPreview } from '@/hooks/api/associations'
import { getErrorMessage } from '@/services/apiErrors'
import { isDecimal } from '@/utils/numbers'

interface AllocationFormPreviewProps {
  control: Control<AllocationValues>
  currency: string
}

const AllocationFormPreview = ({ control, currency }: AllocationFormPreviewProps) => {
  const request = useWatch({
    control,
    compute: (values) => (isDecimal(values.amount) ? buildAllocationRequest(values) : null),
  })
  const { data: preview, error } = useCostAllocationPreview(request)
  if (!preview) {
    return error && <Notice tone="warning" message={getErrorMessage(error)} />
  }
  return <CostShares {...preview} currency={currency} consumptionUnit={request?.consumption_unit ?? ''} />
}

export default AllocationFormPreview
