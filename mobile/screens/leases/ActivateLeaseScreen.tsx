import QueryScreen from '@/components/common/QueryScreen'
import ActivationForm from '@/components/leases/ActivationForm'
import { useLease } from '@/hooks/api/leases'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const ActivateLeaseScreen = ({ route }: RouteProps<'ActivateLease'>) => (
  <QueryScreen title={t('leases.activate.title')} query={useLease(route.params.id)}>
    {(lease) => <ActivationForm lease={lease} />}
  </QueryScreen>
)

export default ActivateLeaseScreen
