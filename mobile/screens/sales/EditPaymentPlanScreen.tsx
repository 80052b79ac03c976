import QueryScreen from '@/components/common/QueryScreen'
import PlanForm from '@/components/sales/PlanForm'
import { usePaymentPlan } from '@/hooks/api/sales'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const EditPaymentPlanScreen = ({ route }: RouteProps<'EditPaymentPlan'>) => (
  <QueryScreen title={t('sales.edit')} query={usePaymentPlan(route.params.id)}>
    {(plan) => <PlanForm plan={plan} />}
  </QueryScreen>
)

export default EditPaymentPlanScreen
