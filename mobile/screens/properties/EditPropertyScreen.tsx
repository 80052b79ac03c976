import QueryScreen from '@/components/common/QueryScreen'
import PropertyForm from '@/components/properties/PropertyForm'
import { useProperty } from '@/hooks/api/properties'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const EditPropertyScreen = ({ navigation, route }: RouteProps<'EditProperty'>) => (
  <QueryScreen title={t('properties.edit')} query={useProperty(route.params.id)}>
    {(property) => <PropertyForm property={property} onSaved={() => navigation.goBack()} />}
  </QueryScreen>
)

export default EditPropertyScreen
