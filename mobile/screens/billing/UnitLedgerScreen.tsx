import MovementList from '@/components/billing/MovementList'
import Screen from '@/components/common/Screen'
import { useUnitMovements } from '@/hooks/api/billingAccounts'
import { useUnit } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { getUnitName } from '@/utils/unitNames'

const UnitLedgerScreen = ({ route }: RouteProps<'UnitLedger'>) => {
  const unit = useUnit(route.params.id).data
  return (
    <Screen title={t('billing.account.ledger')} subtitle={unit && getUnitName(unit)}>
      <MovementList query={useUnitMovements(route.params.id)} />
    </Screen>
  )
}

export default UnitLedgerScreen
