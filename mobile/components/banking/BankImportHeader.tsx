import { useState } from 'react'

import LikelyMatchesNotice from '@/components/banking/LikelyMatchesNotice'
import Card from '@/components/common/Card'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import Headline from '@/components/common/Headline'
import Notice from '@/components/common/Notice'
import StackedBar from '@/components/common/StackedBar'
import StatRow from '@/components/common/StatRow'
import { usePermission } from '@/context/MembershipContext'
import { useIgnoreBankDebits } from '@/hooks/api/banking'
import { t } from '@/lang/i18n'
import type { BankImportDetail } from '@/services/generated/api.schemas'
import { formatDateTime } from '@/utils/dates'
import { formatNumber } from '@/utils/numbers'
import { joinDetails } from '@/utils/text'

interface BankImportHeaderProps {
  bankImport: BankImportDetail
}

const BankImportHeader = ({ bankImport }: BankImportHeaderProps) => {
  const canMatch = usePermission('record_payments')
  const ignoreDebits = useIgnoreBankDebits(bankImport.id)
  const [isConfirming, setIsConfirming] = useState(false)
  const { duplicate_count, unmatched_debit_count } = bankImport
  const segments = [
    {
      label: t('banking.groups.reconciled'),
      weight: bankImport.reconciled_count,
      color: 'chartPaid' as const,
    },
    { label: t('banking.groups.to_review'), weight: bankImport.review_count, color: 'chartDue' as const },
    { label: t('banking.groups.ignored'), weight: bankImport.ignored_count, color: 'outline' as const },
  ]
  return (
    <>
      <Card>
        <Headline
          label={formatDateTime(bankImport.created_at)}
          value={t('banking.lineCount', { count: bankImport.total_count })}
        />
        <StackedBar
          segments={segments}
          summary={joinDetails(...segments.map(({ label, weight }) => `${label} ${weight}`))}
        />
        <StatRow
          stats={segments.map(({ label, weight, color }) => ({
            label,
            value: formatNumber(weight),
            legendColor: color,
          }))}
        />
      </Card>
      {bankImport.has_balance_mismatch && <Notice tone="warning" message={t('banking.balanceMismatch')} />}
      {duplicate_count > 0 && <Notice message={t('banking.duplicates', { count: duplicate_count })} />}
      <LikelyMatchesNotice importId={bankImport.id} />
      {canMatch && unmatched_debit_count > 1 && (
        <Notice
          tone="neutral"
          icon="bank-transfer-out"
          message={t('banking.unmatchedDebits', { count: unmatched_debit_count })}
          action={{ label: t('banking.ignoreAll'), onPress: () => setIsConfirming(true) }}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('banking.ignoreDebitsTitle')}
          message={t('banking.ignoreDebits')}
          confirmLabel={t('banking.ignoreAll')}
          onConfirm={() => ignoreDebits.mutateAsync()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}

export default BankImportHeader
