import PropertyForm from '@/components/properties/PropertyForm'
import type { RouteProps } from '@/navigation/types'

const NewPropertyScreen = ({ navigation }: RouteProps<'NewProperty'>) => (
  <PropertyForm onSaved={({ id }) => navigation.replace('PropertyDetail', { id })} />
)

export default NewPropertyScreen
