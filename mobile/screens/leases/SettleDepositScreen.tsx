import QueryScreen from '@/components/common/QueryScreen'
import SettlementForm from '@/components/leases/SettlementForm'
import { useLease } from '@/hooks/api/leases'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const SettleDepositScreen = ({ route }: RouteProps<'SettleDeposit'>) => (
  <QueryScreen title={t('leases.settlement.title')} query={useLease(route.params.id)}>
    {(lease) => <SettlementForm lease={lease} />}
  </QueryScreen>
)

export default SettleDepositScreen
