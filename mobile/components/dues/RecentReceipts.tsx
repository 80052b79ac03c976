import QueryView from '@/components/common/QueryView'
import RowCard from '@/components/common/RowCard'
import SectionHeader from '@/components/common/SectionHeader'
import Skeleton from '@/components/common/Skeleton'
import ReceiptRow from '@/components/dues/ReceiptRow'
import { usePayments } from '@/hooks/api/payments'
import { t } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const RECEIPT_COUNT = 3

const RecentReceipts = () => {
  const navigation = useAppNavigation()
  const query = usePayments({ kind: 'money', page_size: RECEIPT_COUNT })
  return (
    <QueryView query={query} skeleton={<Skeleton rowCount={RECEIPT_COUNT} />}>
      {(payments) =>
        payments.length > 0 && (
          <>
            <SectionHeader
              title={t('dues.receipts')}
              action={
                query.hasNextPage && {
                  label: t('common.seeAll'),
                  onPress: () => navigation.navigate('Receipts'),
                }
              }
            />
            <RowCard>
              {payments.map((payment) => (
                <ReceiptRow key={payment.id} payment={payment} />
              ))}
            </RowCard>
          </>
        )
      }
    </QueryView>
  )
}

export default RecentReceipts
