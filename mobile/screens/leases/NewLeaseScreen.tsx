import QueryScreen from '@/components/common/QueryScreen'
import LeaseBuilder from '@/components/leases/LeaseBuilder'
import { useUnit } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const UnitLeaseBuilder = ({ unitId }: { unitId: string }) => (
  <QueryScreen title={t('leases.add')} query={useUnit(unitId)}>
    {(unit) => <LeaseBuilder unit={unit} />}
  </QueryScreen>
)

const NewLeaseScreen = ({ route: { params } }: RouteProps<'NewLease'>) =>
  params?.unitId ? <UnitLeaseBuilder unitId={params.unitId} /> : <LeaseBuilder />

export default NewLeaseScreen
