import UnitForm from '@/components/properties/UnitForm'
import { useCreateUnit } from '@/hooks/api/units'
import type { RouteProps } from '@/navigation/types'

const NewUnitScreen = ({ navigation, route }: RouteProps<'NewUnit'>) => {
  const { propertyId } = route.params
  const createUnit = useCreateUnit()
  return (
    <UnitForm
      draftKey={`newUnit:${propertyId}`}
      onSubmit={async (body) => {
        const { id } = await createUnit.mutateAsync({ ...body, property: propertyId })
        navigation.replace('UnitDetail', { id })
      }}
    />
  )
}

export default NewUnitScreen
