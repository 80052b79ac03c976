import ChargeForm from '@/components/billing/ChargeForm'
import QueryScreen from '@/components/common/QueryScreen'
import { useUnit } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const UnitChargeForm = ({ unitId }: { unitId: string }) => (
  <QueryScreen title={t('charges.add')} query={useUnit(unitId)}>
    {(unit) => <ChargeForm unit={unit} />}
  </QueryScreen>
)

const NewChargeScreen = ({ route: { params } }: RouteProps<'NewCharge'>) =>
  params?.unitId ? <UnitChargeForm unitId={params.unitId} /> : <ChargeForm propertyId={params?.propertyId} />

export default NewChargeScreen
