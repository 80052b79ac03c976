import { describeBudgetPeriod } from '@/components/associations/associationLabels'
import ListRow from '@/components/common/ListRow'
import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Skeleton from '@/components/common/Skeleton'
import Tile from '@/components/common/Tile'
import { usePermission } from '@/context/MembershipContext'
import { useBudgets } from '@/hooks/api/associations'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { formatShortMoney, sumAmounts } from '@/utils/money'

const BudgetSection = ({ propertyId }: { propertyId: string }) => {
  const navigation = useAppNavigation()
  const canManage = usePermission('manage_billing')
  return (
    <>
      <SectionHeader
        title={t('associations.budget.title')}
        action={
          canManage && {
            label: t('associations.budget.add'),
            onPress: () => navigation.navigate('NewBudget', { propertyId }),
          }
        }
      />
      <QueryView query={useBudgets(propertyId)} skeleton={<Skeleton rowCount={1} />}>
        {(budgets) => (
          <RowCard>
            {budgets.map((budget) => (
              <ListRow
                key={budget.id}
                title={formatShortMoney(
                  sumAmounts([budget.operating_amount, budget.sinking_amount]),
                  budget.currency,
                )}
                subtitle={describeBudgetPeriod(budget)}
                leading={<Tile icon="calculator-variant-outline" />}
                onPress={() => navigation.push('Budget', { id: budget.id })}
              />
            ))}
            {budgets.length === 0 && (
              <ListRow
                title={t('associations.budget.emptyTitle')}
                subtitle={t('associations.budget.empty')}
                leading={<Tile icon="calculator-variant-outline" tone="neutral" />}
              />
            )}
          </RowCard>
        )}
      </QueryView>
    </>
  )
}

export default BudgetSection
