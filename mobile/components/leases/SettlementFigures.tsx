import DetailRow from '@/components/common/DetailRow'
import RowCard from '@/components/common/RowCard'
import { t } from '@/lang/i18n'
import type { DepositSettlement } from '@/services/generated/api.schemas'
import { formatMoney, isPositive } from '@/utils/money'

const SettlementFigures = ({ settlement }: { settlement: DepositSettlement }) => {
  const { currency, remaining_amount } = settlement
  const lines = [
    { label: t('leases.activate.credit'), amount: settlement.credit_amount, sign: '' },
    { label: t('leases.settlement.arrears'), amount: settlement.arrears_amount, sign: '-' },
    ...settlement.deductions.map(({ description, amount }) => ({ label: description, amount, sign: '-' })),
    { label: t('leases.settlement.writtenOff'), amount: settlement.written_off_amount, sign: '' },
  ]
  return (
    <RowCard>
      <DetailRow label={t('leases.depositHeld')} value={formatMoney(settlement.deposit_amount, currency)} />
      {lines
        .filter(({ amount }) => isPositive(amount))
        .map(({ label, amount, sign }, index) => (
          <DetailRow key={index} label={label} value={formatMoney(`${sign}${amount}`, currency)} />
        ))}
      {isPositive(remaining_amount) ? (
        <DetailRow
          isTotal
          label={t('leases.settlement.remaining')}
          value={formatMoney(remaining_amount, currency)}
          valueColor="danger"
        />
      ) : (
        <DetailRow
          isTotal
          label={t('billing.refund.title')}
          value={formatMoney(settlement.refund_amount, currency)}
          valueColor="success"
        />
      )}
    </RowCard>
  )
}

export default SettlementFigures
