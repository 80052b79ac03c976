import MovementRow from '@/components/billing/MovementRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import { useUnitMovements } from '@/hooks/api/billingAccounts'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Unit } from '@/services/generated/api.schemas'

const VISIBLE_ROW_COUNT = 4

interface UnitLedgerProps {
  unit: Unit
}

const UnitLedger = ({ unit }: UnitLedgerProps) => {
  const navigation = useAppNavigation()
  const movements = useUnitMovements(unit.id).data
  if (!movements?.length) {
    return null
  }
  return (
    <>
      <SectionHeader
        title={t('billing.account.ledger')}
        action={
          movements.length > VISIBLE_ROW_COUNT && {
            label: t('common.seeAll'),
            onPress: () => navigation.push('UnitLedger', { id: unit.id }),
          }
        }
      />
      <RowCard>
        {movements.slice(0, VISIBLE_ROW_COUNT).map((movement) => (
          <MovementRow key={movement.id} movement={movement} />
        ))}
      </RowCard>
    </>
  )
}

export default UnitLedger
