import { useState } from 'react'

import { describePayer, type Payer, payerSource } from '@/components/banking/payerSource'
import { getPayerName } from '@/components/billing/billingLabels'
import ConfirmDialog from '@/components/common/ConfirmDialog'
import ListRow from '@/components/common/ListRow'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import RecordSheet from '@/components/forms/RecordSheet'
import { useMatchBankLine } from '@/hooks/api/banking'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { BankLineDetail, SimilarTransfer } from '@/services/generated/api.schemas'
import { formatShortDate } from '@/utils/dates'
import { formatMoney, isPositive } from '@/utils/money'
import { getUnitName } from '@/utils/unitNames'

interface MatchChoicesProps {
  line: BankLineDetail
  onMatch: () => void
}

interface Choice {
  kind: 'account' | 'payment' | 'payment_report'
  record: Payer
}

/** The ways to give money received to a payer. */
const MatchChoices = ({ line, onMatch }: MatchChoicesProps) => {
  const navigation = useAppNavigation()
  const matchLine = useMatchBankLine(line.id)
  const [choice, setChoice] = useState<Choice | null>(null)
  const [isPicking, setIsPicking] = useState(false)
  const amount = formatMoney(line.amount, line.currency)

  const submitChoice = async ({ kind, record }: Choice) => {
    await matchLine.mutateAsync(
      kind === 'account'
        ? { parts: [{ billing_account: record.id, amount: line.amount }] }
        : { [kind]: record.id },
    )
    onMatch()
  }
  const renderTransfer = (kind: 'payment' | 'payment_report', record: SimilarTransfer) => (
    <ListRow
      key={record.id}
      {...describePayer(record, t(`banking.transfers.${kind}`, { date: formatShortDate(record.date) }))}
      onPress={() => setChoice({ kind, record })}
    />
  )
  const transferRows = [
    ...line.similar_payments.map((payment) => renderTransfer('payment', payment)),
    ...line.similar_reports.map((report) => renderTransfer('payment_report', report)),
  ]

  return (
    <>
      {transferRows.length > 0 && <SectionHeader title={t('banking.samePayment')} />}
      <RowCard>{transferRows}</RowCard>
      <SectionHeader title={t(transferRows.length > 0 ? 'banking.newPayment' : 'billing.payment.whoPaid')} />
      <RowCard>
        {line.suggestions.map((record) => (
          <ListRow
            key={record.id}
            {...describePayer(
              record,
              isPositive(record.balance_due) &&
                t('billing.account.owes', { amount: formatMoney(record.balance_due, record.currency) }),
            )}
            badge={{ label: t(`banking.reasons.${record.reason}`), tone: 'info' }}
            onPress={() => setChoice({ kind: 'account', record })}
          />
        ))}
        <ListRow
          title={t('banking.choosePayer')}
          leading={<Tile icon="account-search-outline" />}
          onPress={() => setIsPicking(true)}
        />
        <ListRow
          title={t('banking.split.title')}
          leading={<Tile icon="call-split" />}
          onPress={() => navigation.push('SplitBankLine', { id: line.id })}
        />
      </RowCard>
      {isPicking && (
        <RecordSheet
          title={t('billing.payment.whoPaid')}
          source={payerSource}
          params={{}}
          onSelect={(record) => {
            setIsPicking(false)
            setChoice({ kind: 'account', record })
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
      {choice && (
        <ConfirmDialog
          title={getPayerName(choice.record)}
          message={t(`banking.confirmations.${choice.kind}`, { amount, unit: getUnitName(choice.record) })}
          confirmLabel={t('banking.match')}
          onConfirm={() => submitChoice(choice)}
          onClose={() => setChoice(null)}
        />
      )}
    </>
  )
}

export default MatchChoices
