import { useState } from 'react'

import Button from '@/components/common/Button'
import Columns from '@/components/common/Columns'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import ReasonSheet from '@/components/forms/ReasonSheet'
import { useReverseExpense, useStopRecurrence } from '@/hooks/api/accounts'
import { t } from '@/lang/i18n'
import type { ExpenseDetail } from '@/services/generated/api.schemas'

const ExpenseActions = ({ expense }: { expense: ExpenseDetail }) => {
  const reverseExpense = useReverseExpense(expense.id)
  const stopRecurrence = useStopRecurrence()
  const [action, setAction] = useState<'reverse' | 'stop' | null>(null)
  const startsSeries = expense.recurrence?.first_expense === expense.id
  const [stopLabel, reverseLabel] = [t('accounts.recurrence.stop'), t('accounts.expense.reverse')]
  return (
    <>
      <Columns>
        {expense.recurrence && (
          <Button isCompact variant="outlined" label={stopLabel} onPress={() => setAction('stop')} />
        )}
        {!expense.reversal_date && (
          <Button
            isCompact
            isDestructive
            variant="outlined"
            label={reverseLabel}
            onPress={() => setAction('reverse')}
          />
        )}
      </Columns>
      {action === 'reverse' && (
        <ReasonSheet
          isDestructive
          draftKey={`reverseExpense:${expense.id}`}
          title={reverseLabel}
          message={t(
            startsSeries ? 'accounts.expense.reverseSeriesMessage' : 'accounts.expense.reverseMessage',
          )}
          submitLabel={reverseLabel}
          onSubmit={reverseExpense.mutateAsync}
          onClose={() => setAction(null)}
        />
      )}
      {action === 'stop' && (
        <ConfirmDialog
          title={stopLabel}
          message={t('accounts.recurrence.stopMessage')}
          confirmLabel={stopLabel}
          onConfirm={() => stopRecurrence.mutateAsync(expense.id)}
          onClose={() => setAction(null)}
        />
      )}
    </>
  )
}

export default ExpenseActions
