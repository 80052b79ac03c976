import QueryScreen from '@/components/common/QueryScreen'
import PayerForm from '@/components/properties/PayerForm'
import { useUnit } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const ChangePayerScreen = ({ navigation, route }: RouteProps<'ChangePayer'>) => (
  <QueryScreen title={t('properties.unit')} query={useUnit(route.params.id)}>
    {(unit) => <PayerForm unit={unit} role={route.params.role} onSaved={navigation.goBack} />}
  </QueryScreen>
)

export default ChangePayerScreen
