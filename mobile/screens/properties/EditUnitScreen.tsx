import QueryScreen from '@/components/common/QueryScreen'
import UnitForm from '@/components/properties/UnitForm'
import { useUnit, useUpdateUnit } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const EditUnitScreen = ({ navigation, route }: RouteProps<'EditUnit'>) => {
  const { id } = route.params
  const updateUnit = useUpdateUnit(id)
  return (
    <QueryScreen title={t('units.edit')} query={useUnit(id)}>
      {(unit) => (
        <UnitForm
          draftKey={`unit:${id}`}
          unit={unit}
          onSubmit={async (body) => {
            await updateUnit.mutateAsync(body)
            navigation.goBack()
          }}
        />
      )}
    </QueryScreen>
  )
}

export default EditUnitScreen
