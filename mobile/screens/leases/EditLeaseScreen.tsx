import QueryScreen from '@/components/common/QueryScreen'
import LeaseBuilder from '@/components/leases/LeaseBuilder'
import { useLease } from '@/hooks/api/leases'
import { useUnit } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { LeaseDetail } from '@/services/generated/api.schemas'

const DraftLeaseBuilder = ({ lease }: { lease: LeaseDetail }) => (
  <QueryScreen title={t('leases.edit')} query={useUnit(lease.unit)}>
    {(unit) => <LeaseBuilder unit={unit} lease={lease} />}
  </QueryScreen>
)

const EditLeaseScreen = ({ route }: RouteProps<'EditLease'>) => (
  <QueryScreen title={t('leases.edit')} query={useLease(route.params.id)}>
    {(lease) => <DraftLeaseBuilder lease={lease} />}
  </QueryScreen>
)

export default EditLeaseScreen
