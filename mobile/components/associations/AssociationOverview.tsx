import BudgetSection from '@/components/associations/BudgetSection'
import FundSection from '@/components/associations/FundSection'
import SetupSection from '@/components/associations/SetupSection'
import { describeDueDate, getStatusBadge } from '@/components/billing/billingLabels'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import SectionHeader from '@/components/common/SectionHeader'
import StateView from '@/components/common/StateView'
import Tile from '@/components/common/Tile'
import { useMembership } from '@/context/MembershipContext'
import { useCostAllocations } from '@/hooks/api/associations'
import { useAllUnits } from '@/hooks/api/units'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { CostAllocation, Property } from '@/services/generated/api.schemas'
import { formatShortMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

const AssociationOverview = ({ property }: { property: Property }) => {
  const navigation = useAppNavigation()
  const { permissions } = useMembership()
  const propertyId = property.id
  const allocations = useCostAllocations(propertyId)
  const units = useAllUnits(propertyId).data

  if (units?.length === 0) {
    return (
      <Screen title={t('associations.title')} subtitle={property.name}>
        <ScrollBody>
          <StateView
            title={t('properties.noUnitsTitle')}
            message={t('units.empty')}
            actions={[
              permissions.includes('manage_properties') && {
                label: t('units.add'),
                icon: 'plus',
                onPress: () => navigation.navigate('AddUnits', { propertyId }),
              },
            ]}
          />
        </ScrollBody>
      </Screen>
    )
  }

  const renderAllocation = (allocation: CostAllocation) => (
    <ListRow
      title={allocation.description}
      subtitle={joinDetails(
        describeDueDate(allocation.due_date),
        t(`associations.methods.${allocation.method}`),
      )}
      leading={<Tile icon={allocation.kind === 'utility' ? 'gauge' : 'cash-multiple'} />}
      value={formatShortMoney(allocation.amount, allocation.currency)}
      badge={allocation.cancellation_reason ? getStatusBadge('void') : undefined}
      onPress={() => navigation.push('CostAllocation', { id: allocation.id })}
    />
  )

  return (
    <Screen title={t('associations.title')} subtitle={property.name}>
      <PagedList
        query={allocations}
        header={
          <>
            {permissions.includes('view_finances') && <FundSection propertyId={propertyId} />}
            <BudgetSection propertyId={propertyId} />
            {permissions.includes('view_properties') && <SetupSection propertyId={propertyId} />}
            <SectionHeader title={t('associations.bills.title')} />
          </>
        }
        renderRow={renderAllocation}
        emptyState={{
          icon: 'gauge',
          title: t('associations.bills.emptyTitle'),
          message: t('associations.bills.empty'),
        }}
        floatingAction={
          permissions.includes('manage_billing') && {
            label: t('associations.bills.add'),
            onPress: () => navigation.navigate('NewCostAllocation', { propertyId }),
          }
        }
      />
    </Screen>
  )
}

export default AssociationOverview
