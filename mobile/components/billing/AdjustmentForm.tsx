import { getPayerName } from '@/components/billing/billingLabels'
import InvoiceBreakdown from '@/components/billing/InvoiceBreakdown'
import SectionHeader from '@/components/common/SectionHeader'
import FormScreen from '@/components/forms/FormScreen'
import MoneyField from '@/components/forms/MoneyField'
import SegmentedField from '@/components/forms/SegmentedField'
import TextField from '@/components/forms/TextField'
import { useAdjustInvoice } from '@/hooks/api/invoices'
import { useAppForm } from '@/hooks/useAppForm'
import { t } from '@/lang/i18n'
import type { InvoiceDetail } from '@/services/generated/api.schemas'
import { formatMoney } from '@/utils/money'
import { buildOptions } from '@/utils/options'
import { joinDetails } from '@/utils/text'
import { getUnitName } from '@/utils/unitNames'

const DEFAULT_VALUES = { direction: 'credit', amount: '', reason: '' }

interface AdjustmentFormProps {
  invoice: InvoiceDetail
  onSaved: () => void
}

const AdjustmentForm = ({ invoice, onSaved }: AdjustmentFormProps) => {
  const adjustInvoice = useAdjustInvoice()
  const form = useAppForm({ draftKey: `adjustment:${invoice.id}`, defaultValues: DEFAULT_VALUES })
  const { control } = form

  const submitAdjustment = async ({ direction, amount, reason }: typeof DEFAULT_VALUES) => {
    const signedAmount = direction === 'credit' ? `-${amount}` : amount
    await adjustInvoice(
      { invoice: invoice.id, amount: signedAmount, reason },
      {
        form,
        title: t('billing.adjustment.queued', { amount: formatMoney(signedAmount, invoice.currency) }),
        subtitle: getUnitName(invoice),
        icon: 'plus-minus-variant',
        recordIds: [invoice.id, invoice.billing_account, invoice.unit],
      },
    )
    onSaved()
  }

  return (
    <FormScreen
      title={t('billing.adjustment.title')}
      subtitle={joinDetails(invoice.title, getPayerName(invoice))}
      form={form}
      submitLabel={t('billing.adjustment.submit')}
      onSubmit={submitAdjustment}
    >
      <SegmentedField
        control={control}
        name="direction"
        label={t('billing.adjustment.direction')}
        options={buildOptions(['credit', 'debit'], (direction) =>
          t(`billing.adjustment.directions.${direction}`),
        )}
      />
      <MoneyField
        isLarge
        control={control}
        name="amount"
        label={t('billing.amount')}
        currency={invoice.currency}
      />
      <TextField
        control={control}
        name="reason"
        label={t('common.form.reason')}
        hint={t('billing.adjustment.reasonHint')}
        maxLength={300}
      />
      <SectionHeader title={t('billing.invoiceNumber', { number: invoice.number })} />
      <InvoiceBreakdown invoice={invoice} />
    </FormScreen>
  )
}

export default AdjustmentForm
