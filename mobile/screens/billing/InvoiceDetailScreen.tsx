import ShareCalculation from '@/components/associations/ShareCalculation'
import { describeDueDate, getStatusBadge, METHOD_ICONS } from '@/components/billing/billingLabels'
import InvoiceActions from '@/components/billing/InvoiceActions'
import InvoiceBreakdown from '@/components/billing/InvoiceBreakdown'
import InvoiceFacts from '@/components/billing/InvoiceFacts'
import PayerCard from '@/components/billing/PayerCard'
import Button from '@/components/common/Button'
import Card from '@/components/common/Card'
import Columns from '@/components/common/Columns'
import Headline from '@/components/common/Headline'
import ListRow from '@/components/common/ListRow'
import Notice from '@/components/common/Notice'
import QueryScreen from '@/components/common/QueryScreen'
import RowCard from '@/components/common/RowCard'
import Screen from '@/components/common/Screen'
import ScrollBody from '@/components/common/ScrollBody'
import SectionHeader from '@/components/common/SectionHeader'
import Tile from '@/components/common/Tile'
import RemindButton from '@/components/messages/RemindButton'
import PendingWrites from '@/components/offline/PendingWrites'
import { usePermission } from '@/context/MembershipContext'
import { useInvoice } from '@/hooks/api/invoices'
import { useSharePdf } from '@/hooks/useSharing'
import { t } from '@/lang/i18n'
import type { RouteProps } from '@/navigation/types'
import type { InvoiceDetail } from '@/services/generated/api.schemas'
import { getInvoiceDocument } from '@/services/generated/invoices'
import { formatDate } from '@/utils/dates'
import { formatMoney, isPositive } from '@/utils/money'
import { joinDetails } from '@/utils/text'

const InvoiceDetailScreen = ({ navigation, route }: RouteProps<'InvoiceDetail'>) => {
  const { id } = route.params
  const canRecord = usePermission('record_payments')
  const canRemind = usePermission('send_messages')
  const sharePdf = useSharePdf()

  const renderInvoice = (invoice: InvoiceDetail) => {
    const { currency, outstanding_amount, days_late, replaced_by } = invoice
    const isOwed = isPositive(outstanding_amount)
    const footer = (
      <Columns minColumnWidth={135}>
        <Button
          variant="outlined"
          label={t('billing.detail.share')}
          isLoading={sharePdf.isPending}
          onPress={() => sharePdf.mutate((options) => getInvoiceDocument(id, options))}
        />
        {canRecord && isOwed && (
          <Button
            label={t('billing.payment.record')}
            onPress={() =>
              navigation.navigate('RecordPayment', {
                accountId: invoice.billing_account,
                invoiceId: id,
                amount: outstanding_amount,
              })
            }
          />
        )}
      </Columns>
    )
    return (
      <Screen
        title={invoice.title}
        subtitle={t('billing.invoiceNumber', { number: invoice.number })}
        actions={<InvoiceActions invoice={invoice} />}
        footer={footer}
      >
        <ScrollBody>
          <Card>
            <Headline
              label={t(isOwed ? 'billing.leftToPay' : 'billing.total')}
              value={formatMoney(isOwed ? outstanding_amount : invoice.amount, currency)}
              caption={joinDetails(
                describeDueDate(invoice.due_date),
                days_late > 0 && t('billing.daysLate', { count: days_late }),
              )}
              badge={getStatusBadge(invoice.status)}
            />
            {canRemind && invoice.status === 'overdue' && !!invoice.payer_name && (
              <RemindButton invoiceId={id} payerName={invoice.payer_name} />
            )}
            {invoice.status === 'void' && (
              <Notice
                tone="neutral"
                message={invoice.void_reason}
                action={
                  !!replaced_by && {
                    label: t('billing.detail.openReplacement'),
                    onPress: () => navigation.push('InvoiceDetail', { id: replaced_by }),
                  }
                }
              />
            )}
          </Card>
          <PendingWrites recordId={id} />
          <PayerCard record={invoice} />
          <SectionHeader title={t('billing.detail.breakdown')} />
          <InvoiceBreakdown invoice={invoice} />
          {!invoice.schedule && <ShareCalculation invoiceId={id} />}
          {invoice.payments.length > 0 && (
            <SectionHeader title={t('billing.payments')} value={formatMoney(invoice.paid_amount, currency)} />
          )}
          <RowCard>
            {invoice.payments.map(({ payment, number, kind, method, date, amount }) => (
              <ListRow
                key={payment}
                title={number ? t('billing.receiptNumber', { number }) : t(`billing.payment.kinds.${kind}`)}
                subtitle={formatDate(date)}
                leading={<Tile icon={METHOD_ICONS[method]} tone="success" />}
                value={formatMoney(amount, currency)}
                onPress={() => navigation.push('PaymentDetail', { id: payment })}
              />
            ))}
          </RowCard>
          <SectionHeader title={t('billing.detail.details')} />
          <InvoiceFacts invoice={invoice} />
        </ScrollBody>
      </Screen>
    )
  }

  return (
    <QueryScreen title={t('billing.invoice')} query={useInvoice(id)}>
      {renderInvoice}
    </QueryScreen>
  )
}

export default InvoiceDetailScreen
