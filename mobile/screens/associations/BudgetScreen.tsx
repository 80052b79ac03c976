import { describeBudgetPeriod } from '@/components/associations/associationLabels'
import BudgetActions from '@/components/associations/BudgetActions'
import BudgetActualsSection from '@/components/associations/BudgetActualsSection'
import BudgetShares from '@/components/associations/BudgetShares'
import DetailRow from '@/components/common/DetailRow'
import QueryScreen from '@/components/common/QueryScreen'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import { usePermission } from '@/context/MembershipContext'
import { useBudget } from '@/hooks/api/associations'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { formatMoney } from '@/utils/money'

const BudgetScreen = ({ route }: RouteProps<'Budget'>) => {
  const canViewFinances = usePermission('view_finances')
  const title = t('associations.budget.title')
  return (
    <QueryScreen title={title} query={useBudget(route.params.id)}>
      {(budget) => (
        <Screen
          title={title}
          subtitle={describeBudgetPeriod(budget)}
          actions={<BudgetActions budget={budget} />}
        >
          <ScrollBody>
            {canViewFinances ? (
              <BudgetActualsSection budgetId={budget.id} />
            ) : (
              <RowCard>
                <DetailRow
                  label={t('associations.budget.operatingAmount')}
                  value={formatMoney(budget.operating_amount, budget.currency)}
                />
                <DetailRow
                  label={t('associations.budget.sinkingAmount')}
                  value={formatMoney(budget.sinking_amount, budget.currency)}
                />
              </RowCard>
            )}
            <BudgetShares
              shares={budget.shares}
              method={budget.method}
              frequency={budget.frequency}
              currency={budget.currency}
            />
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  )
}

export default BudgetScreen
