import { getPayerName, getReversalBadge } from '@/components/billing/billingLabels'
import ListRow from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { Payment } from '@/services/generated/api.schemas'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

interface PaymentRowProps {
  payment: Payment
}

const PaymentRow = ({ payment }: PaymentRowProps) => {
  const navigation = useAppNavigation()
  return (
    <ListRow
      title={getPayerName(payment)}
      subtitle={joinDetails(
        payment.property_name,
        t(
          payment.kind === 'money'
            ? `billing.methods.${payment.method}`
            : `billing.payment.kinds.${payment.kind}`,
        ),
      )}
      leading={<Tile label={payment.unit_label} />}
      value={formatMoney(payment.amount, payment.currency)}
      badge={getReversalBadge(payment)}
      onPress={() => navigation.push('PaymentDetail', { id: payment.id })}
    />
  )
}

export default PaymentRow
