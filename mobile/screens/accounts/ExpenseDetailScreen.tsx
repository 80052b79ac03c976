import { getCategoryName } from '@/components/accounts/categories'
import ExpenseActions from '@/components/accounts/ExpenseActions'
import AttachmentSection from '@/components/common/AttachmentSection'
import Card from '@/components/common/Card'
import DetailRow from '@/components/common/DetailRow'
import Headline from '@/components/common/Headline'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import QueryScreen from '@/components/common/QueryScreen'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import Tile from '@/components/common/Tile'
import { usePermission } from '@/context/MembershipContext'
import { useExpense } from '@/hooks/api/accounts'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import { formatDate } from '@/utils/dates'
import { formatMoney } from '@/utils/money'

const ExpenseDetailScreen = ({ route }: RouteProps<'ExpenseDetail'>) => {
  const canManage = usePermission('manage_finances')
  return (
    <QueryScreen title={t('accounts.expense.kinds.expense')} query={useExpense(route.params.id)}>
      {(expense) => (
        <Screen
          title={t(`accounts.expense.kinds.${expense.is_income ? 'income' : 'expense'}`)}
          subtitle={expense.property_name}
        >
          <ScrollBody>
            <Card>
              <Headline
                label={formatDate(expense.date)}
                value={formatMoney(expense.amount, expense.currency)}
                caption={expense.description}
                badge={expense.uses_fund ? { label: t('accounts.names.fund'), tone: 'info' } : undefined}
              />
              {expense.reversal_date && (
                <Notice
                  tone="danger"
                  message={t('billing.payment.reversedOn', {
                    date: formatDate(expense.reversal_date),
                    reason: expense.reversal_reason,
                  })}
                />
              )}
            </Card>
            <RowCard>
              <DetailRow label={t('accounts.expense.category')} value={getCategoryName(expense.category)} />
              <DetailRow label={t('properties.property')} value={expense.property_name} />
              <DetailRow
                label={t('properties.unit')}
                value={expense.unit_label ?? t('accounts.wholeBuilding')}
              />
              {expense.recorded_by_name && (
                <DetailRow label={t('billing.payment.recordedBy')} value={expense.recorded_by_name} />
              )}
            </RowCard>
            {expense.recurrence && (
              <RowCard>
                <ListRow
                  title={t(`accounts.recurrence.frequencies.${expense.recurrence.frequency}`)}
                  subtitle={t('accounts.recurrence.next', { date: formatDate(expense.recurrence.next_date) })}
                  leading={<Tile icon="repeat" />}
                />
                {expense.recurrence.end_date && (
                  <DetailRow
                    label={t('accounts.recurrence.endDate')}
                    value={formatDate(expense.recurrence.end_date)}
                  />
                )}
              </RowCard>
            )}
            {expense.bill && <AttachmentSection title={t('accounts.expense.bill')} media={expense.bill} />}
            {canManage && <ExpenseActions expense={expense} />}
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  )
}

export default ExpenseDetailScreen
