import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import PlanRow from '@/components/sales/PlanRow'
import { useMembership, usePermission } from '@/context/MembershipContext'
import { usePaymentPlans } from '@/hooks/api/sales'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Unit } from '@/services/generated/api.schemas'

interface PlanSectionProps {
  /** Without it, the section shows all of the member's plans. */
  unit?: Unit
}

/** The payment plans on a unit's screen, and a buyer's own on Dues. */
const PlanSection = ({ unit }: PlanSectionProps) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_billing')
  const isDeveloper = useMembership().portfolio_type === 'developer'
  const plans = usePaymentPlans({ unit: unit?.id }).data
  const canSell =
    canManage && isDeveloper && !unit?.owner_member && plans?.every(({ status }) => status === 'cancelled')
  if (!plans || (plans.length === 0 && !canSell)) {
    return null
  }
  return (
    <>
      <SectionHeader title={t('sales.plan')} />
      <RowCard>
        {canSell && (
          <ListRow
            title={t('sales.add')}
            leading={<Tile icon="plus" />}
            onPress={() => navigation.navigate('NewPaymentPlan', { unitId: unit?.id })}
          />
        )}
        {plans.map((plan) => (
          <PlanRow key={plan.id} plan={plan} />
        ))}
      </RowCard>
    </>
  )
}

export default PlanSection
