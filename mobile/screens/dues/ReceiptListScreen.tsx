import PagedList from '@/components/common/PagedList'
import Screen from '@/components/common/Screen'
import ReceiptRow from '@/components/dues/ReceiptRow'
import { usePayments } from '@/hooks/api/payments'
import { t } from '@/lang/i18n'
import { formatDateParts } from '@/utils/dates'

const ReceiptListScreen = () => (
  <Screen title={t('dues.receipts')}>
    <PagedList
      query={usePayments({ kind: 'money' })}
      getSection={({ date }) => ({ title: formatDateParts(date, { year: 'numeric' }) })}
      emptyState={{
        icon: 'receipt-text-outline',
        title: t('billing.noPaymentsTitle'),
        message: t('dues.noReceipts'),
      }}
      renderRow={(payment) => <ReceiptRow payment={payment} />}
    />
  </Screen>
)

export default ReceiptListScreen
