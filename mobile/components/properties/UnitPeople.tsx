import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import { useMembership, usePermission } from '@/context/MembershipContext'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import { PayerRole, type Unit } from '@/services/generated/api.schemas'

interface UnitPeopleProps {
  unit: Unit
}

const UnitPeople = ({ unit }: UnitPeopleProps) => {
  const navigation = useAppNavigation()
  const openRecord = useOpenRecord()
  const canManage = usePermission('manage_properties')
  const isRental = useMembership().portfolio_type === 'rental'

  const renderPayer = (role: PayerRole) => {
    const memberId = unit[`${role}_member`]
    const name = unit[`${role}_name`]
    if (memberId && name) {
      return (
        <ListRow
          key={role}
          title={name}
          subtitle={t(`units.payerRoles.${role}`)}
          leading={<Tile icon={role === 'tenant' ? 'account-outline' : 'account-key-outline'} />}
          onPress={canManage ? openRecord('member', memberId) : undefined}
        />
      )
    }
    // A rental portfolio rarely has unit owners, so only its menu offers to add one.
    return (
      canManage &&
      (role === 'tenant' || !isRental) && (
        <ListRow
          key={role}
          title={t(`units.addPayer.${role}`)}
          leading={<Tile icon="account-plus-outline" tone="neutral" />}
          onPress={() => navigation.navigate('ChangePayer', { id: unit.id, role })}
        />
      )
    )
  }

  const rows = Object.values(PayerRole).map(renderPayer)
  return (
    <>
      {rows.some(Boolean) && <SectionHeader title={t('units.people')} />}
      <RowCard>{rows}</RowCard>
    </>
  )
}

export default UnitPeople
