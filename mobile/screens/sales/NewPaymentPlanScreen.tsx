import QueryScreen from '@/components/common/QueryScreen'
import PlanForm from '@/components/sales/PlanForm'
import { useUnit } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const UnitPlanForm = ({ unitId }: { unitId: string }) => (
  <QueryScreen title={t('sales.add')} query={useUnit(unitId)}>
    {(unit) => <PlanForm unit={unit} />}
  </QueryScreen>
)

const NewPaymentPlanScreen = ({ route: { params } }: RouteProps<'NewPaymentPlan'>) =>
  params?.unitId ? <UnitPlanForm unitId={params.unitId} /> : <PlanForm />

export default NewPaymentPlanScreen
