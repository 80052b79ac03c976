import ExpenseForm from '@/components/accounts/ExpenseForm'
import QueryScreen from '@/components/common/QueryScreen'
import { useProperties, useProperty } from '@/hooks/api/properties'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'

const PropertyExpenseForm = ({ propertyId, usesFund }: { propertyId: string; usesFund: boolean }) => (
  <QueryScreen title={t('accounts.expense.add')} query={useProperty(propertyId)}>
    {(property) => (
      <ExpenseForm
        draftKey={`expense:${propertyId}:${usesFund}`}
        initialProperty={property}
        usesFund={usesFund}
      />
    )}
  </QueryScreen>
)

const NewExpenseScreen = ({ route }: RouteProps<'NewExpense'>) => {
  const { propertyId, usesFund } = route.params ?? {}
  const properties = useProperties({}).data
  if (propertyId) {
    return <PropertyExpenseForm propertyId={propertyId} usesFund={!!usesFund} />
  }
  const onlyProperty = properties?.length === 1 ? properties[0] : undefined
  return <ExpenseForm draftKey="expense" initialProperty={onlyProperty} usesFund={!!usesFund} />
}

export default NewExpenseScreen
