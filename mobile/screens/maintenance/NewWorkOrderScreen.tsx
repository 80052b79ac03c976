import QueryScreen from '@/components/common/QueryScreen'
import RequestForm from '@/components/maintenance/RequestForm'
import { useRequestLocation } from '@/hooks/api/maintenance'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const NewWorkOrderScreen = ({ route }: RouteProps<'NewWorkOrder'>) => {
  const { unitId, propertyId } = route.params ?? {}
  const { data, error, isFetched, refetch } = useRequestLocation({ unitId, propertyId })
  // The location only prefills the form, so the form also opens when it could not be loaded.
  const isSettled = data !== undefined || isFetched
  return (
    <QueryScreen title={t('maintenance.newRequest')} query={{ data: isSettled || undefined, error, refetch }}>
      {() => <RequestForm draftKey={`workOrder:new:${unitId ?? propertyId ?? ''}`} defaultLocation={data} />}
    </QueryScreen>
  )
}

export default NewWorkOrderScreen
