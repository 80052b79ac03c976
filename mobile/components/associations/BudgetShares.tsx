import { describeWeight } from '@/components/associations/associationLabels'
import Badge from '@/components/common/Badge'
import RowSection from '@/components/common/RowSection'
import { t } from '@/lang/i18n'
import type { BudgetShare, BudgetSplitMethod, ExpenseFrequency } from '@/services/generated/api.schemas'
import { formatMoney, sumAmounts } from '@/utils/money'
import { joinDetails } from '@/utils/text'

interface BudgetSharesProps {
  shares: BudgetShare[]
  method: BudgetSplitMethod
  frequency: ExpenseFrequency
  currency: string
}

const BudgetShares = ({ shares, method, frequency, currency }: BudgetSharesProps) => (
  <RowSection
    title={t('associations.unitParts')}
    trailing={<Badge label={t(`charges.frequencies.${frequency}`)} tone="info" />}
    visibleCount={20}
    rows={shares.map(({ unit, unit_label, weight, operating_amount, sinking_amount }) => ({
      id: unit,
      title: joinDetails(unit_label, describeWeight(weight, method)),
      subtitle: t('associations.budget.instalment', {
        operating: formatMoney(operating_amount, currency),
        sinking: formatMoney(sinking_amount, currency),
      }),
      value: formatMoney(sumAmounts([operating_amount, sinking_amount]), currency),
    }))}
  />
)

export default BudgetShares
