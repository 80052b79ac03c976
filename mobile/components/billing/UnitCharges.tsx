import ChargeRow from '@/components/billing/ChargeRow'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import { usePermission } from '@/context/MembershipContext'
import { useCharges } from '@/hooks/api/charges'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Unit } from '@/services/generated/api.schemas'

interface UnitChargesProps {
  unit: Unit
}

const UnitCharges = ({ unit }: UnitChargesProps) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_billing')
  const charges = useCharges({ unit: unit.id, is_active: true }).data
  if (!charges) {
    return null
  }
  return (
    <>
      <SectionHeader
        title={t('billing.charges')}
        action={
          canManage && {
            label: t('charges.add'),
            onPress: () => navigation.navigate('NewCharge', { unitId: unit.id }),
          }
        }
      />
      <RowCard>
        {charges.map((charge) => (
          <ChargeRow key={charge.id} isInUnit charge={charge} />
        ))}
        {charges.length === 0 && (
          <ListRow
            title={t('charges.emptyTitle')}
            subtitle={canManage ? t('charges.empty') : null}
            leading={<Tile icon="calendar-sync-outline" tone="neutral" />}
          />
        )}
      </RowCard>
    </>
  )
}

export default UnitCharges
