import RentIncreaseForm from '@/components/billing/RentIncreaseForm'
import QueryScreen from '@/components/common/QueryScreen'
import { useProperty } from '@/hooks/api/properties'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const RaiseRentsScreen = ({ navigation, route }: RouteProps<'RaiseRents'>) => (
  <QueryScreen title={t('charges.increase.title')} query={useProperty(route.params.propertyId)}>
    {(property) => <RentIncreaseForm property={property} onSaved={navigation.goBack} />}
  </QueryScreen>
)

export default RaiseRentsScreen
