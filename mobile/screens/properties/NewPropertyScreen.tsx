import PropertyForm from '@/components/properties/PropertyForm'
import type { RouteProps } from '@/navigation/types'

const NewPropertyScreen = ({ navigation }: RouteProps<'NewProperty'>) => (
  <PropertyForm onSaved={() => navigation.goBack()} />
)

export default NewPropertyScreen
