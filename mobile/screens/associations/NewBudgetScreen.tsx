import BudgetFormPreview from '@/components/associations/BudgetFormPreview'
import {
  type BudgetValues,
  buildBudgetRequest,
  buildBudgetValues,
} from '@/components/associations/budgetValues'
import LateFeeFields from '@/components/billing/LateFeeFields'
import QueryScreen from '@/components/common/QueryScreen'
import DateField from '@/components/forms/DateField'
import FormScreen from '@/components/forms/FormScreen'
import MoneyField from '@/components/forms/MoneyField'
import SegmentedField from '@/components/forms/SegmentedField'
import { useBudgets, useCreateBudget } from '@/hooks/api/associations'
import { useProperty } from '@/hooks/api/properties'
import { useAllUnits } from '@/hooks/api/units'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import {
  type Budget,
  BudgetSplitMethod,
  ExpenseFrequency,
  type Property,
  type Unit,
} from '@/services/generated/api.schemas'
import { buildOptions } from '@/utils/options'
import { showToast } from '@/utils/toast'

interface BudgetFormProps {
  property: Property
  units: Unit[]
  latestBudget?: Budget
}

const BudgetForm = ({ property, units, latestBudget }: BudgetFormProps) => {
  const navigation = useAppNavigation()
  const creation = useCreateBudget()
  const form = useAppForm({
    draftKey: `budget:${property.id}`,
    defaultValues: buildBudgetValues(property, units, latestBudget),
  })
  const { control } = form
  const { currency } = property

  const saveBudget = async (values: BudgetValues) => {
    const { id } = await creation.mutateAsync(buildBudgetRequest(values))
    showToast(t('charges.created'))
    navigation.replace('Budget', { id })
  }

  return (
    <FormScreen
      title={t('associations.budget.add')}
      subtitle={property.name}
      form={form}
      submitLabel={t('charges.submit')}
      onSubmit={saveBudget}
    >
      <MoneyField
        control={control}
        name="operating_amount"
        label={t('associations.budget.operatingAmount')}
        currency={currency}
        range="nonNegative"
      />
      <MoneyField
        isOptional
        control={control}
        name="sinking_amount"
        label={t('associations.budget.sinkingAmount')}
        currency={currency}
        range="nonNegative"
      />
      <SegmentedField
        control={control}
        name="method"
        label={t('associations.method')}
        options={buildOptions(BudgetSplitMethod, (value) => t(`associations.methods.${value}`))}
      />
      <SegmentedField
        control={control}
        name="frequency"
        label={t('charges.frequency')}
        options={buildOptions(ExpenseFrequency, (value) => t(`charges.frequencies.${value}`))}
      />
      <DateField control={control} name="start_date" label={t('associations.budget.startDate')} />
      <LateFeeFields control={control} currency={currency} />
      <BudgetFormPreview control={control} currency={currency} />
    </FormScreen>
  )
}

const NewBudgetScreen = ({ route }: RouteProps<'NewBudget'>) => {
  const title = t('associations.budget.add')
  const budgets = useBudgets(route.params.propertyId)
  const unitsQuery = useAllUnits(route.params.propertyId)
  return (
    <QueryScreen title={title} query={useProperty(route.params.propertyId)}>
      {(property) => (
        <QueryScreen title={title} query={budgets}>
          {([latestBudget]) => (
            <QueryScreen title={title} query={unitsQuery}>
              {(units) => <BudgetForm property={property} units={units} latestBudget={latestBudget} />}
            </QueryScreen>
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  )
}

export default NewBudgetScreen
