import { describeBalance, getPayerName } from '@/components/billing/billingLabels'
import ListRow from '@/components/common/ListRow'
import Sheet from '@/components/common/Sheet'
import Tile from '@/components/common/Tile'
import { usePermission } from '@/context/MembershipContext'
import { useBillingAccounts } from '@/hooks/api/billingAccounts'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { PayerRole, Unit } from '@/services/generated/api.schemas'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

interface UnitPeopleSheetProps {
  unit: Unit
  onClose: () => void
}

/** Leads to the unit's owner and tenant, to their invitations and to their statements. */
const UnitPeopleSheet = ({ unit, onClose }: UnitPeopleSheetProps) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_properties')
  const accounts = useBillingAccounts({ unit: unit.id }).data ?? []

  const openMember = (role: PayerRole) => {
    const memberId = unit[`${role}_member`]
    onClose()
    if (memberId) {
      navigation.push('MemberDetail', { id: memberId })
    } else {
      navigation.navigate('NewMember', { role: role === 'owner' ? 'unit_owner' : role, unit: unit.id })
    }
  }
  const openAccount = (id: string) => {
    onClose()
    navigation.push('BillingAccount', { id })
  }

  return (
    <Sheet title={getUnitName(unit)} onClose={onClose}>
      {(['owner', 'tenant'] as const)
        .filter((role) => canManage || unit[`${role}_name`])
        .map((role) => (
          <ListRow
            key={role}
            title={unit[`${role}_name`] ?? t(`associations.setup.invite.${role}`)}
            subtitle={unit[`${role}_name`] && t(`units.payerRoles.${role}`)}
            leading={<Tile icon={unit[`${role}_name`] ? 'account-outline' : 'account-plus-outline'} />}
            onPress={canManage ? () => openMember(role) : undefined}
          />
        ))}
      {accounts.map((account) => (
        <ListRow
          key={account.id}
          title={t('reports.statement')}
          subtitle={joinDetails(getPayerName(account), describeBalance(account))}
          leading={<Tile icon="file-document-outline" tone="neutral" />}
          onPress={() => openAccount(account.id)}
        />
      ))}
    </Sheet>
  )
}

export default UnitPeopleSheet
