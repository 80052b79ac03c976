import { getReversalBadge } from '@/components/billing/billingLabels'
import ListRow from '@/components/common/ListRow'
import Tile from '@/components/common/Tile'
import { t } from '@/lang/i18n'
import { useOpenRecord } from '@/navigation/useOpenRecord'
import type { ReceiptSummary } from '@/services/generated/api.schemas'
import { formatShortDate } from '@/utils/dates'
import { formatMoney } from '@/utils/money'
import { joinDetails } from '@/utils/text'

const ReceiptRow = ({ payment }: { payment: ReceiptSummary }) => (
  <ListRow
    title={t('billing.receiptNumber', { number: payment.number ?? '' })}
    subtitle={joinDetails(formatShortDate(payment.date), t(`billing.methods.${payment.method}`))}
    leading={<Tile icon="file-pdf-box" tone={payment.reversal_date ? 'neutral' : 'success'} />}
    value={formatMoney(payment.amount, payment.currency)}
    badge={getReversalBadge(payment)}
    onPress={useOpenRecord()('payment', payment.id)}
  />
)

export default ReceiptRow
