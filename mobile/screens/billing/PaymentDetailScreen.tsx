import AllocationRow from '@/components/billing/AllocationRow'
import { getReversalBadge } from '@/components/billing/billingLabels'
import PayerCard from '@/components/billing/PayerCard'
import PaymentActions from '@/components/billing/PaymentActions'
import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import DetailRow from '@/components/common/DetailRow'
import Headline from '@/components/common/Headline'
import Notice from '@/components/common/Notice'
import QueryScreen from '@/components/common/QueryScreen'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import SectionHeader from '@/components/common/SectionHeader'
import { usePayment } from '@/hooks/api/payments'
import { useSharePdf } from '@/hooks/useSharing'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { PaymentDetail } from '@/services/generated/api.schemas'
import { getReceiptDocument } from '@/services/generated/payments'
import { formatDate } from '@/utils/dates'
import { formatMoney, isPositive } from '@/utils/money'
import { formatNumber } from '@/utils/numbers'
import { getUnitName } from '@/utils/unitNames'

const PaymentDetailScreen = ({ navigation, route }: RouteProps<'PaymentDetail'>) => {
  const { id, isNew } = route.params
  const sharePdf = useSharePdf()

  const renderPayment = (payment: PaymentDetail) => {
    const { currency, number, reversal_date, unallocated_amount } = payment
    return (
      <Screen
        title={number ? t('billing.receiptNumber', { number }) : t(`billing.payment.kinds.${payment.kind}`)}
        subtitle={getUnitName(payment)}
        actions={<PaymentActions payment={payment} />}
        footer={
          number && (
            <Button
              icon="share-variant-outline"
              label={t('billing.payment.shareReceipt')}
              isLoading={sharePdf.isPending}
              onPress={() => sharePdf.mutate((options) => getReceiptDocument(id, options))}
            />
          )
        }
      >
        <ScrollBody>
          {isNew && !reversal_date && (
            <Notice
              tone="success"
              message={t(
                payment.receipt_emailed_at
                  ? 'billing.payment.recordedAndEmailed'
                  : 'billing.payment.recorded',
              )}
            />
          )}
          <Card>
            <Headline
              label={formatDate(payment.date)}
              value={formatMoney(payment.amount, currency)}
              caption={
                reversal_date
                  ? t('billing.payment.reversedOn', {
                      date: formatDate(reversal_date),
                      reason: payment.reversal_reason,
                    })
                  : undefined
              }
              badge={
                getReversalBadge(payment) ?? {
                  label: t(number ? 'billing.payment.received' : 'billing.account.credit'),
                  tone: 'success',
                }
              }
            />
          </Card>
          <PayerCard record={payment} />
          {!reversal_date && <SectionHeader title={t('billing.payment.covered')} />}
          <RowCard>
            {payment.allocations.map((allocation) => (
              <AllocationRow
                key={allocation.invoice}
                allocation={allocation}
                currency={currency}
                onPress={() => navigation.push('InvoiceDetail', { id: allocation.invoice })}
              />
            ))}
            {isPositive(unallocated_amount) && (
              <DetailRow
                label={t('billing.payment.keptAsCredit')}
                value={formatMoney(unallocated_amount, currency)}
              />
            )}
          </RowCard>
          <SectionHeader title={t('billing.detail.details')} />
          <RowCard>
            <DetailRow
              label={t('billing.method')}
              value={t(
                number ? `billing.methods.${payment.method}` : `billing.payment.kinds.${payment.kind}`,
              )}
            />
            {!!payment.reference && <DetailRow label={t('billing.reference')} value={payment.reference} />}
            {!!payment.paid_by_name && (
              <DetailRow label={t('billing.payment.paidBy')} value={payment.paid_by_name} />
            )}
            {payment.fx_rate && (
              <DetailRow
                label={t('billing.payment.exchangeRate')}
                value={formatNumber(payment.fx_rate, 10)}
              />
            )}
            {payment.recorded_by_name && (
              <DetailRow label={t('billing.payment.recordedBy')} value={payment.recorded_by_name} />
            )}
          </RowCard>
        </ScrollBody>
      </Screen>
    )
  }

  return (
    <QueryScreen title={t('billing.payment.kinds.money')} query={usePayment(id)}>
      {renderPayment}
    </QueryScreen>
  )
}

export default PaymentDetailScreen
