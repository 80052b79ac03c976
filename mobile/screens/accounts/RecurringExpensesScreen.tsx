import { CATEGORIES, getCategoryName } from '@/components/accounts/categories'
import ListRow from '@/components/common/ListRow'
import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import Tile from '@/components/common/Tile'
import { usePermission } from '@/context/MembershipContext'
import { useExpenses } from '@/hooks/api/accounts'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { formatShortDate } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

const RecurringExpensesScreen = ({ navigation, route }: RouteProps<'RecurringExpenses'>) => {
  const canManage = usePermission('manage_finances')
  return (
    <Screen title={t('accounts.recurrence.title')} subtitle={route.params?.subject ?? t('properties.all')}>
      <PagedList
        query={useExpenses({ is_recurring: true, property: route.params?.property })}
        renderRow={({ recurrence, ...expense }) => (
          <ListRow
            title={expense.description || getCategoryName(expense.category)}
            subtitle={joinDetails(
              expense.property_name,
              recurrence && t('accounts.recurrence.next', { date: formatShortDate(recurrence.next_date) }),
            )}
            leading={
              <Tile
                icon={CATEGORIES[expense.category].icon}
                tone={expense.is_income ? 'success' : 'warning'}
              />
            }
            value={formatMoney(expense.amount, expense.currency)}
            valueCaption={
              recurrence ? t(`accounts.recurrence.frequencies.${recurrence.frequency}`) : undefined
            }
            onPress={() => navigation.push('ExpenseDetail', { id: expense.id })}
          />
        )}
        emptyState={{
          icon: 'repeat',
          title: t('accounts.recurrence.emptyTitle'),
          message: t('accounts.recurrence.empty'),
          actions: [
            canManage && {
              label: t('accounts.expense.add'),
              onPress: () => navigation.navigate('NewExpense'),
            },
          ],
        }}
      />
    </Screen>
  )
}

export default RecurringExpensesScreen
