import { useState } from 'react'

import { describePayer } from '@/components/banking/payerSource'
import { getReversalBadge } from '@/components/billing/billingLabels'
import Button from '@/components/common/Button'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import RowCard from '@/components/common/RowCard'
import Tile from '@/components/common/Tile'
import { usePermission } from '@/context/MembershipContext'
import { useReopenBankLine } from '@/hooks/api/banking'
import { t } from '@/lang/i18n'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { BankLine } from '@/services/generated/api.schemas'
import { formatMoney } from '@/utils/money'

interface LineOutcomeProps {
  line: BankLine
}

/** What became of a line, and the way to undo it. */
const LineOutcome = ({ line }: LineOutcomeProps) => {
  const openRecord = useOpenRecord()
  const canUndo = usePermission('record_payments')
  const reopenLine = useReopenBankLine(line.id)
  const [isConfirming, setIsConfirming] = useState(false)
  const { expense, payments, match_reason } = line
  const reversesMoney =
    !!expense || payments.some(({ is_linked, reversal_date }) => !is_linked && !reversal_date)
  return (
    <>
      {line.status === 'reversed' && <Notice tone="warning" message={t('banking.reversedElsewhere')} />}
      {line.status === 'matched' && match_reason && (
        <Notice
          tone="success"
          message={t(match_reason === 'reference' ? 'banking.matchedByReference' : 'banking.matchedByLabel')}
        />
      )}
      <RowCard>
        {payments.map((payment) => (
          <ListRow
            key={payment.id}
            {...describePayer(payment)}
            value={formatMoney(payment.amount, payment.currency)}
            badge={getReversalBadge(payment)}
            onPress={openRecord('payment', payment.id)}
          />
        ))}
        {expense && (
          <ListRow
            title={expense.category_name}
            subtitle={expense.description}
            leading={<Tile icon="receipt-text-outline" />}
            onPress={openRecord('expense', expense.id)}
          />
        )}
      </RowCard>
      {canUndo && (
        <Button
          variant="outlined"
          icon="undo"
          label={t('banking.undo')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('banking.undoTitle')}
          message={t(reversesMoney ? 'banking.undoReverses' : 'banking.undoKeeps')}
          confirmLabel={t('banking.undo')}
          isDestructive={reversesMoney}
          onConfirm={() => reopenLine.mutateAsync()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

export default LineOutcome
